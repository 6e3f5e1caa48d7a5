import { setTimeout } from "node:timers/promises";
import { Refusal } from "@oranota/domain";
import { transaction } from "../../libs/database.js";
import { createLink, linkMail } from "../auth/links.js";
import { findUser, insertOrganization, insertUser, makeActiveAdmin } from "./queries.js";

const MAIL_PATIENCE_MS = 3000;

const invitationFor = async (db, services, userId, kind = "invitation") => ({
  user: await findUser(db, userId),
  invitationUrl: await createLink(db, services, kind, userId),
});

async function addUser(db, services, orgId, person) {
  const added = await insertUser(db, orgId, person);
  if (!added) throw new Refusal("EMAIL_TAKEN");
  return invitationFor(db, services, added.id);
}

export const inviteUser = (services, orgId, person) =>
  transaction(services.pool, (db) => addUser(db, services, orgId, person));

/** Only a link's hash is kept, so this makes another. The earlier ones work until one is used. */
export async function inviteAgain(services, orgId, userId) {
  const user = await findUser(services.pool, userId);
  if (user?.orgId !== orgId || !user.active) throw new Refusal("NOT_FOUND");
  if (!user.invited) throw new Refusal("INVITATION_USED");
  return invitationFor(services.pool, services, userId);
}

/** Says whether the mail server took the invitation in good time. If not, the admin has the link. */
export function mailInvitation({ mailer }, { user, invitationUrl }, admin, log) {
  const mail = { ...linkMail("invitation", user, invitationUrl), replyTo: admin.email };
  const sending = mailer.send(mail).then(
    () => true,
    (error) => {
      log.warn({ code: error.code }, "An invitation could not be mailed");
      return false;
    },
  );
  return Promise.race([sending, setTimeout(MAIL_PATIENCE_MS, false, { ref: false })]);
}

/** Creates a firm with its first admin, and gives that admin's invitation. */
export const createOrganization = (services, { name, language, email, displayName }) =>
  transaction(services.pool, async (db) => {
    const { id } = await insertOrganization(db, { name, language }, services.clock.now());
    return addUser(db, services, id, { email, displayName, role: "admin" });
  });

/** Makes an account an active admin of its firm, and gives a link that sets its password. */
export const regainAdmin = (services, email) =>
  transaction(services.pool, async (db) => {
    const admin = await makeActiveAdmin(db, email);
    if (!admin) throw new Error(`No account has the address ${email}.`);
    return invitationFor(db, services, admin.id, "reset");
  });
