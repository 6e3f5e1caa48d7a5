import { emailField } from "@oranota/domain";
import { z } from "zod";
import { regainAdmin } from "../features/users/invitations.js";
import { runCommand } from "./command.js";

await runCommand({
  usage: "npm run regain-admin -- --email ADDRESS",
  schema: z.object({ email: emailField }),
  async work(services, { email }) {
    const { user, invitationUrl } = await regainAdmin(services, email);
    return `${email} is an active admin of ${user.orgName}. This link sets a new password, once and within an hour:\n${invitationUrl}`;
  },
});
