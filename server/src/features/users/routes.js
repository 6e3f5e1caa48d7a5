import { inviteUserSchema } from "@oranota/domain";
import { inviteUser } from "./invitations.js";

export default async function userRoutes(app, services) {
  app.post(
    "/users",
    { config: { access: "admin" }, schema: { body: inviteUserSchema } },
    ({ user, body }) => inviteUser(services, user.orgId, body),
  );
}
