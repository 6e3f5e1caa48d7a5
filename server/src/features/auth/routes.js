import {
  acceptInvitationSchema,
  changePasswordSchema,
  forgotPasswordSchema,
  signInSchema,
} from "@oranota/domain";
import { z } from "zod";
import { mailResetLink, userOfLink } from "./links.js";
import { changePassword, setPasswordByLink, signIn } from "./passwords.js";
import { deleteSession } from "./queries.js";
import { refreshSession, SESSION_MS } from "./sessions.js";
import { createThrottle } from "./throttle.js";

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
  const throttle = await createThrottle(app);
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

  app.post("/auth/login", publicRoute(signInSchema), throttle.passwords(opening(signIn)));

  app.post(
    "/auth/accept-invitation",
    publicRoute(acceptInvitationSchema),
    throttle.links(opening(setPasswordByLink)),
  );

  app.post(
    "/auth/invitation",
    publicRoute(acceptInvitationSchema.pick({ code: true })),
    throttle.links(async ({ body }) => {
      const { email, displayName, orgName, invited } = await userOfLink(
        pool,
        body.code,
        clock.now(),
      );
      return { email, displayName, orgName, invited };
    }),
  );

  app.post(
    "/auth/forgot-password",
    publicRoute(forgotPasswordSchema),
    throttle.mails(({ body, log }) => {
      // Not awaited: the time that it takes would tell whether the address has an account.
      mailResetLink(services, body.email).catch((error) =>
        log.warn({ code: error.code }, "A password link could not be mailed"),
      );
      return { requested: true };
    }),
  );

  app.post("/auth/refresh", publicRoute(tokenSchema), async (request, reply) =>
    hand(reply, await refreshSession(pool, refreshTokenOf(request), clock.now())),
  );

  app.post("/auth/logout", publicRoute(tokenSchema), async (request, reply) => {
    await deleteSession(pool, refreshTokenOf(request));
    if (request.body.useCookie) reply.clearCookie(COOKIE, cookieOptions);
    return { signedOut: true };
  });

  app.post(
    "/me/password",
    { schema: { body: changePasswordSchema } },
    throttle.passwords(async ({ user, body }) => {
      await changePassword(services, user, body);
      return { changed: true };
    }),
  );
}
