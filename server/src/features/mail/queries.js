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

/** Takes the longest-due mail whose signature and photos are no longer awaited, until `claimEnd`. */
export const claimDispatch = (db, now, claimEnd) =>
  firstRow(
    db,
    `UPDATE dispatches d SET due_at = $2, attempts = attempts + 1
     FROM users u JOIN organizations o ON o.id = u.org_id
     WHERE u.id = d.sender_id AND (d.report_id, d.id) = (
       SELECT report_id, id FROM dispatches due
       WHERE state = 'queued' AND due_at <= $1 AND NOT EXISTS (
         SELECT FROM attachments WHERE report_id = due.report_id
           AND kind <> 'voice' AND upload_state = 'pending' AND unlisted_at IS NULL
       )
       ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING d.report_id AS "reportId", d.id, d.recipients, d.served_recipients AS served,
       d.message, d.attempts, u.display_name AS "senderName", u.email AS "senderEmail",
       o.name AS firm, o.default_language AS language`,
    [now, claimEnd],
  );

// A claim that ran out and went to another sender has a higher count of attempts.
const CLAIMED = "report_id = $1 AND id = $2 AND attempts = $3";

export const extendClaim = (db, { reportId, id, attempts }, claimEnd) =>
  db.query(`UPDATE dispatches SET due_at = $4 WHERE ${CLAIMED}`, [
    reportId,
    id,
    attempts,
    claimEnd,
  ]);

/** Puts a mail back as if it had not been taken. */
export const undoClaim = (db, { reportId, id, attempts }, now) =>
  db.query(`UPDATE dispatches SET due_at = $4, attempts = attempts - 1 WHERE ${CLAIMED}`, [
    reportId,
    id,
    attempts,
    now,
  ]);

/** False if the claim is no longer this sender's. */
export async function recordOutcome(db, { reportId, id, attempts }, outcome) {
  const { state, served, dueAt, errorCode, error, refused = [] } = outcome;
  const { rowCount } = await db.query(
    `UPDATE dispatches SET state = $4, served_recipients = $5, due_at = coalesce($6, due_at),
       error_code = $7, error = $8, refused_recipients = $9
     WHERE ${CLAIMED}`,
    [reportId, id, attempts, state, served, dueAt, errorCode, error, refused],
  );
  return rowCount > 0;
}
