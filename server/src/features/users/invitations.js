import { DAY_MS, Refusal } from "@oranota/domain";
import { transaction } from "../../libs/database.js";
import { later, randomToken } from "../../libs/tokens.js";
import { insertPasswordLink } from "../auth/queries.js";
import { findUser, insertOrganization, insertUser } from "./queries.js";

const INVITATION_MS = 7 * DAY_MS;

async function addUser(db, { clock, publicUrl }, orgId, person) {
  const added = await insertUser(db, orgId, person);
  if (!added) throw new Refusal("EMAIL_TAKEN");
  const code = randomToken();
  await insertPasswordLink(db, added.id, code, later(clock.now(), INVITATION_MS));
  return {
    user: await findUser(db, added.id),
    invitationUrl: `${publicUrl}/app/invite?code=${code}`,
  };
}

export const inviteUser = (services, orgId, person) =>
  transaction(services.pool, (db) => addUser(db, services, orgId, person));

/** Creates a firm with its first admin, and gives that admin's invitation. */
export const createOrganization = (services, { name, language, email, displayName }) =>
  transaction(services.pool, async (db) => {
    const { id } = await insertOrganization(db, { name, language }, services.clock.now());
    return addUser(db, services, id, { email, displayName, role: "admin" });
  });
