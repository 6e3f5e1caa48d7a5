import { inviteUserSchema, profileSchema, userChangeSchema } from "@oranota/domain";
import { z } from "zod";
import { idParams } from "../../libs/params.js";
import { changeUser } from "./changes.js";
import { inviteAgain, inviteUser, mailInvitation } from "./invitations.js";
import { findUser, listUsers, updateUser } from "./queries.js";

const forAdmins = (schema) => ({ config: { access: "admin" }, schema });

export default async function userRoutes(app, services) {
  const { pool } = services;

  app.patch("/me", { schema: { body: profileSchema } }, async ({ user, body }) => {
    await updateUser(pool, user.orgId, user.id, body);
    return findUser(pool, user.id);
  });

  app.get("/users", forAdmins(), async ({ user }) => {
    const users = await listUsers(pool, user.orgId);
    // The database's collation may put Łukasz and Özlem after Z.
    const { compare } = new Intl.Collator(user.orgLanguage);
    return { users: users.sort((a, b) => compare(a.displayName, b.displayName)) };
  });

  app.post("/users", forAdmins({ body: inviteUserSchema }), async ({ user, body, log }) => {
    const invitation = await inviteUser(services, user.orgId, body);
    return { ...invitation, mailed: await mailInvitation(services, invitation, user, log) };
  });

  app.patch(
    "/users/:id",
    forAdmins({ params: idParams, body: userChangeSchema }),
    ({ user, params, body }) => changeUser(services, user.orgId, params.id, body),
  );

  app.post(
    "/users/:id/invitation",
    forAdmins({ params: idParams, body: z.object({ mail: z.boolean() }) }),
    async ({ user, params, body, log }) => {
      const invitation = await inviteAgain(services, user.orgId, params.id);
      const mailed = body.mail && (await mailInvitation(services, invitation, user, log));
      return { ...invitation, mailed };
    },
  );
}
