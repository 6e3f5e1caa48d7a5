import { z } from "zod";

const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address like ${example}` });

// Fastify's own `true` would also believe the addresses that a caller puts before the proxy's.
const nearestProxy = (address, hop) => hop === 0;

const proxies = z.union(
  [
    z.stringbool().transform((isTrusted) => isTrusted && nearestProxy),
    z
      .string()
      .transform((list) => list.split(/[\s,]+/))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal("loopback")]))),
  ],
  "must be true, false, or the addresses of the proxies",
);

const schema = z.object({
  DATABASE_URL: z
    .string("must be set, like postgres://user:password@localhost/oranota")
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  PUBLIC_URL: address(/^https?$/, "https://reports.example.org")
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === "/", "must have no path"),
  PORT: z.coerce.number("must be a number").int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  MEDIA_DIR: z.string().default("media"),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.org").optional(),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
  TRUST_PROXY: proxies.optional(),
});

/** Gives a handler that throws an error again, under the name of the setting behind it. */
export const blame = (setting) => (cause) => {
  throw new Error(`${setting}: ${cause.message || cause.code}`, { cause });
};

/** Reads the server's settings from the environment, or throws an error that names each wrong one. */
export function readSettings(environment) {
  const given = Object.keys(schema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path[0]}: ${message}`).join("\n"));
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL.origin,
    port: data.PORT,
    host: data.HOST,
    mediaDir: data.MEDIA_DIR,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Oranota <no-reply@${data.PUBLIC_URL.hostname}>`,
    // The server speaks no TLS, so https means a proxy. Unless it is believed, all callers look alike.
    trustProxy: data.TRUST_PROXY ?? (data.PUBLIC_URL.protocol === "https:" && "loopback"),
  };
}
