import { existsSync } from "node:fs";
import path from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";

const PAGES = ["/", "/app", "/app/*"];
const NOT_BUILT = "The browser app is not built. Run npm run build, and start the server again.";

// Photos, voice notes and the audio encoder's worker come from blob: addresses. SQLite and the encoder
// are WebAssembly. React Native for Web writes its styles inline.
const POLICY = {
  "default-src": ["'self'"],
  "script-src": ["'self'", "'wasm-unsafe-eval'"],
  "worker-src": ["'self'", "blob:"],
  "style-src": ["'self'", "'unsafe-inline'"],
  "img-src": ["'self'", "blob:", "data:"],
  "media-src": ["blob:"],
  "connect-src": ["'self'", "blob:", "data:"],
  "object-src": ["'none'"],
  "base-uri": ["'none'"],
  "form-action": ["'self'"],
  "frame-ancestors": ["'none'"],
};

const hasHashInName = (file) => /[.-][0-9a-f]{32}[.@]/.test(path.basename(file));

/** Serves the exported browser app: its files, and its page at / and under /app. */
export default async function browserApp(app, { webRoot }) {
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, access: "public" };
  });

  if (!existsSync(path.join(webRoot, "index.html"))) {
    app.log.warn(NOT_BUILT);
    for (const page of PAGES) app.get(page, (request, reply) => reply.code(503).send(NOT_BUILT));
    return;
  }

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    // The firm's other hosts are not Oranota's to decide on.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  await app.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header(
        "cache-control",
        hasHashInName(file) ? "max-age=31536000, immutable" : "no-cache",
      ),
  });
  for (const page of PAGES) app.get(page, (request, reply) => reply.sendFile("index.html"));
}
