import { isHandedIn, Refusal } from "@oranota/domain";
import { findReport } from "./queries.js";

/** A report that the user wrote or, for an admin, one that the firm's office has received. */
export async function readableReport(db, user, id) {
  const row = await findReport(db, id);
  const isInOffice = user.role === "admin" && row?.orgId === user.orgId && isHandedIn(row);
  if (isInOffice || (row?.userId === user.id && row.status !== "deleted")) return row;
  throw new Refusal("NOT_FOUND");
}

export async function ownReport(db, user, id) {
  const row = await readableReport(db, user, id);
  if (row.userId !== user.id) throw new Refusal("NOT_FOUND");
  return row;
}
