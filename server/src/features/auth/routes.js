import { acceptInvitationSchema, signInSchema } from "@oranota/domain";
import { z } from "zod";
import { deleteSession } from "./queries.js";
import { acceptInvitation, refreshSession, SESSION_MS, signIn } from "./sessions.js";

const COOKIE = "oranota_session";
const tokenSchema = z.object({ refreshToken: z.string().max(200).nullish() });

const publicRoute = (body) => ({
  config: { access: "public" },
  schema: { body: body.extend({ useCookie: z.boolean().optional() }) },
});

const refreshTokenOf = ({ body, cookies }) =>
  (body.useCookie ? cookies[COOKIE] : body.refreshToken) ?? "";

export default async function authRoutes(app, services) {
  const { pool, clock, publicUrl } = services;
  const cookieOptions = {
    path: "/auth",
    httpOnly: true,
    sameSite: "strict",
    secure: publicUrl.startsWith("https:"),
  };

  function hand(reply, session) {
    if (!reply.request.body.useCookie) return session;
    const { refreshToken, ...rest } = session;
    reply.setCookie(COOKIE, refreshToken, { ...cookieOptions, maxAge: SESSION_MS / 1000 });
    return rest;
  }

  const opening = (open) => async (request, reply) => {
    const session = await open(services, request.body);
    // A browser that signed out offline can no longer end that sign-in once its cookie is replaced.
    if (request.body.useCookie) await deleteSession(pool, refreshTokenOf(request));
    return hand(reply, session);
  };

  app.post("/auth/login", publicRoute(signInSchema), opening(signIn));

  app.post(
    "/auth/accept-invitation",
    publicRoute(acceptInvitationSchema),
    opening(acceptInvitation),
  );

  app.post("/auth/refresh", publicRoute(tokenSchema), async (request, reply) =>
    hand(reply, await refreshSession(pool, refreshTokenOf(request), clock.now())),
  );

  app.post("/auth/logout", publicRoute(tokenSchema), async (request, reply) => {
    await deleteSession(pool, refreshTokenOf(request));
    if (request.body.useCookie) reply.clearCookie(COOKIE, cookieOptions);
    return { signedOut: true };
  });
}
