import { firstRow } from "../../libs/database.js";

/** False if the dispatch is there already. */
export async function insertDispatch(db, reportId, senderId, { id, recipients, message }, now) {
  const { rowCount } = await db.query(
    `INSERT INTO dispatches (report_id, id, sender_id, recipients, message, due_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6) ON CONFLICT DO NOTHING`,
    [reportId, id, senderId, recipients, message, now],
  );
  return rowCount > 0;
}

export async function countDispatchesSince(db, senderId, since) {
  const { count } = await firstRow(
    db,
    "SELECT count(*)::integer FROM dispatches WHERE sender_id = $1 AND created_at > $2",
    [senderId, since],
  );
  return count;
}
