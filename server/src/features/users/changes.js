import { Refusal } from "@oranota/domain";
import { transaction } from "../../libs/database.js";
import { revokeAccess } from "../auth/queries.js";
import { findUser, hasAdmin, lockOrganization, updateUser } from "./queries.js";

/** Sets a user's role, or whether they are active. */
export const changeUser = ({ pool }, orgId, id, change) =>
  transaction(pool, async (db) => {
    // Two admins who demote each other at once must not each count on the other.
    await lockOrganization(db, orgId);
    if (!(await updateUser(db, orgId, id, change))) throw new Refusal("NOT_FOUND");
    if (!(await hasAdmin(db, orgId))) throw new Refusal("LAST_ADMIN");
    // A lost phone stays signed out when its owner is made active again.
    if (change.active === false) await revokeAccess(db, id);
    return findUser(db, id);
  });
