import { firstRow, rows } from "../../libs/database.js";

/** A row of `reports r` with its files and mails, all from one snapshot, as `presentReport` takes it. */
export const REPORT_COLUMNS = `r.id, r.org_id AS "orgId", r.user_id AS "userId", r.status, r.history,
  r.feed_position AS position, r.stamp, r.created_at AS "createdAt", r.updated_at AS "updatedAt",
  r.project_id AS "projectId", r.type, r.date, r.total_minutes AS "totalMinutes", r.content,
  r.received_at AS "receivedAt", r.names,
  array_to_json(array(
    SELECT json_build_object('id', id, 'kind', kind, 'sizeBytes', size_bytes, 'sha256', sha256,
      'uploadState', upload_state, 'mimeType', mime_type)
    FROM attachments WHERE report_id = r.id
  )) AS files,
  array_to_json(array(
    SELECT json_build_object('id', id, 'reportId', report_id, 'recipients', recipients,
      'message', message, 'state', state, 'errorCode', error_code, 'error', error,
      'refusedRecipients', refused_recipients, 'createdAt', created_at)
    FROM dispatches WHERE report_id = r.id ORDER BY created_at, id
  )) AS emails`;

export const findReport = (db, id) =>
  firstRow(db, `SELECT ${REPORT_COLUMNS} FROM reports r WHERE r.id = $1`, [id]);

export const listChangedReports = (db, userId, { after, upTo, limit }) =>
  rows(
    db,
    `SELECT ${REPORT_COLUMNS} FROM reports r
     WHERE r.user_id = $1 AND r.feed_position > $2 AND r.feed_position <= $3
     ORDER BY r.feed_position LIMIT $4`,
    [userId, after, upTo, limit],
  );

/** Any project of the firm, also an archived one or another worker's: the hours were worked. */
export const findProjectNames = (db, orgId, projectId) =>
  firstRow(
    db,
    `SELECT name AS "projectName", number AS "projectNumber", customer_name AS "customerName", address
     FROM projects WHERE org_id = $1 AND id = $2`,
    [orgId, projectId],
  );

/** Stores a report or a tombstone. False if the id turns out to be another user's. */
export async function upsertReport(db, user, report, step, now) {
  const { rowCount } = await db.query(
    `INSERT INTO reports AS r (id, org_id, user_id, feed_position, stamp, created_at, updated_at,
       status, history, project_id, type, date, total_minutes, content, received_at, names)
     VALUES ($1, $2, $3, $4, $5, $6, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT (id) DO UPDATE SET feed_position = $4, stamp = $5, updated_at = $6, status = $7,
       history = $8, project_id = $9, type = $10, date = $11, total_minutes = $12, content = $13,
       received_at = $14, names = $15
     WHERE r.user_id = $3`,
    [
      report.id,
      user.orgId,
      user.id,
      step.position,
      step.stamp,
      now,
      report.status,
      report.history,
      report.projectId,
      report.type,
      report.date,
      report.totalMinutes,
      report.content,
      report.receivedAt,
      report.names,
    ],
  );
  return rowCount > 0;
}

export const moveReportToStep = (db, id, { position, stamp }, now) =>
  db.query("UPDATE reports SET feed_position = $2, stamp = $3, updated_at = $4 WHERE id = $1", [
    id,
    position,
    stamp,
    now,
  ]);

export async function markReviewed(db, id) {
  const { rowCount } = await db.query(
    "UPDATE reports SET status = 'reviewed' WHERE id = $1 AND status = 'submitted'",
    [id],
  );
  return rowCount > 0;
}
