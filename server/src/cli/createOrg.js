import {
  emailField,
  languageField,
  LANGUAGES,
  LIMITS,
  requiredLine,
  textField,
} from "@oranota/domain";
import { z } from "zod";
import { createOrganization } from "../features/users/invitations.js";
import { runCommand } from "./command.js";

await runCommand({
  usage: `npm run create-org -- --name "FIRM" --email ADDRESS --language ${LANGUAGES.join("|")} [--admin-name "NAME"]`,
  schema: z.object({
    name: requiredLine(LIMITS.name),
    email: emailField,
    language: z.string().trim().toLowerCase().min(1, "REQUIRED").pipe(languageField),
    "admin-name": textField(LIMITS.name).trim(),
  }),
  async work(services, { "admin-name": adminName, ...firm }) {
    const displayName = adminName || firm.email.split("@")[0];
    const { invitationUrl } = await createOrganization(services, { ...firm, displayName });
    return `Created ${firm.name}. This link lets ${firm.email} set a password, once and within 7 days:\n${invitationUrl}`;
  },
});
