import { rows } from "../../libs/database.js";

/** Makes `files` the ones that a report lists, and marks its others as dropped. */
export const listAttachments = (db, userId, reportId, files, now) =>
  db.query(
    `WITH listed AS (
       SELECT * FROM jsonb_to_recordset($3) AS f (id uuid, kind text, "sizeBytes" integer, sha256 text)
     ), dropped AS (
       UPDATE attachments SET unlisted_at = $4
       WHERE report_id = $2 AND unlisted_at IS NULL AND id NOT IN (SELECT id FROM listed)
     )
     INSERT INTO attachments AS a (user_id, report_id, id, kind, size_bytes, sha256)
     SELECT $1, $2, id, kind, "sizeBytes", sha256 FROM listed
     ON CONFLICT (report_id, id) DO UPDATE SET unlisted_at = NULL WHERE a.unlisted_at IS NOT NULL`,
    [userId, reportId, JSON.stringify(files), now],
  );

const UPLOADED = `SELECT report_id AS "reportId", id, size_bytes AS "sizeBytes" FROM attachments
  WHERE uploaded_at IS NOT NULL AND unlisted_at IS NULL`;

/** A worker's finished files, but for those that were both uploaded and submitted before `since`. */
export const listUploadedSince = (db, userId, since) =>
  rows(
    db,
    `${UPLOADED} AND user_id = $1 AND uploaded_at >= $2
     UNION
     ${UPLOADED} AND report_id = ANY (array(
       SELECT id FROM reports
       WHERE user_id = $1 AND status <> 'deleted' AND (received_at IS NULL OR received_at >= $2)
     ))
     ORDER BY 1, 2`,
    [userId, since],
  );

/** Moves a file to the state `to` if it is in one of `from`, and says whether it was. */
export async function setUploadState(db, reportId, id, { from, to, mimeType, uploadedAt }) {
  const { rowCount } = await db.query(
    `UPDATE attachments SET upload_state = $4, mime_type = $5, uploaded_at = $6
     WHERE report_id = $1 AND id = $2 AND upload_state = ANY ($3)`,
    [reportId, id, from, to, mimeType, uploadedAt],
  );
  return rowCount > 0;
}

export const listDroppedBefore = (db, time) =>
  rows(
    db,
    `SELECT user_id AS "userId", report_id AS "reportId", id FROM attachments
     WHERE unlisted_at < $1 LIMIT 1000`,
    [time],
  );

export async function deleteIfDroppedBefore(db, reportId, id, time) {
  const { rowCount } = await db.query(
    "DELETE FROM attachments WHERE report_id = $1 AND id = $2 AND unlisted_at < $3",
    [reportId, id, time],
  );
  return rowCount > 0;
}
