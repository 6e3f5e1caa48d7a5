import { Refusal } from "@oranota/domain";
import fastifyPlugin from "fastify-plugin";
import { findUserByAccessToken } from "../features/auth/queries.js";

/** The options of a route that only an admin may call. */
export const forAdmins = (schema) => ({ config: { access: "admin" }, schema });

/** Every route needs a signed-in user, unless its `config.access` says "public" or "admin". */
export default fastifyPlugin(async (app, { pool, clock }) => {
  app.decorateRequest("user", null);
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    request.user = token ? await findUserByAccessToken(pool, token, clock.now()) : null;
    if (!request.user) throw new Refusal("NOT_SIGNED_IN");
    if (access === "admin" && request.user.role !== "admin") throw new Refusal("ADMIN_ONLY");
  });
});
