import cookie from "@fastify/cookie";
import { profileSchema, Refusal, signInSchema } from "@oranota/domain";

export const FIXED_TOKEN = "oranota-stand-in-token";

export async function addSignIn(app, user, password) {
  // True at first, so that a device stays signed in when the stand-in starts anew.
  let isSignedIn = true;
  const holdsToken = ({ body, cookies }) =>
    isSignedIn && (body?.useCookie ? cookies.standIn : body?.refreshToken) === FIXED_TOKEN;

  function session({ body }, reply) {
    if (!body.useCookie) return { accessToken: FIXED_TOKEN, refreshToken: FIXED_TOKEN, user };
    reply.setCookie("standIn", FIXED_TOKEN, { path: "/auth", httpOnly: true, sameSite: "strict" });
    return { accessToken: FIXED_TOKEN, user };
  }

  await app.register(cookie);
  app.addHook("onRequest", async ({ url, headers }) => {
    const isLetIn = isSignedIn && headers.authorization === `Bearer ${FIXED_TOKEN}`;
    if (!isLetIn && !url.startsWith("/auth/")) throw new Refusal("NOT_SIGNED_IN");
  });

  app.post("/auth/login", { schema: { body: signInSchema.loose() } }, (request, reply) => {
    if (request.body.email !== user.email || request.body.password !== password)
      throw new Refusal("WRONG_CREDENTIALS");
    isSignedIn = true;
    return session(request, reply);
  });

  app.post("/auth/refresh", (request, reply) => {
    if (!holdsToken(request)) throw new Refusal("SESSION_ENDED");
    return session(request, reply);
  });

  app.post("/auth/logout", (request) => {
    if (holdsToken(request)) isSignedIn = false;
    return { signedOut: true };
  });

  app.patch("/me", { schema: { body: profileSchema } }, ({ body }) => Object.assign(user, body));
}
