import { inviteUserSchema, profileSchema, userChangeSchema } from "@oranota/domain";
import { z } from "zod";
import { alphabetically } from "../../libs/lists.js";
import { idParams } from "../../libs/params.js";
import { forAdmins } from "../../plugins/signIn.js";
import { changeUser } from "./changes.js";
import { inviteAgain, inviteUser, mailInvitation } from "./invitations.js";
import { findUser, listUsers, updateUser } from "./queries.js";

export default async function userRoutes(app, services) {
  const { pool } = services;

  app.patch("/me", { schema: { body: profileSchema } }, async ({ user, body }) => {
    await updateUser(pool, user.orgId, user.id, body);
    return findUser(pool, user.id);
  });

  app.get("/users", forAdmins(), async ({ user }) => {
    const users = await listUsers(pool, user.orgId);
    return { users: alphabetically(users, "displayName", user.orgLanguage) };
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
