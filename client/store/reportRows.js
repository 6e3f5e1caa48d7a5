// How a report lies in the tables. The worker's changes and the server's news both go through here.
import { totalMinutes } from "@oranota/domain";

export async function findReportRow(db, id) {
  const row = await db.first("SELECT * FROM reports WHERE id = ?", [id]);
  if (!row) return null;
  const [content, history, names, rival] = [row.content, row.history, row.names, row.rival].map(
    (json) => JSON.parse(json),
  );
  return { ...row, content, history, names, rival };
}

export const insertReportRow = (tx, id, createdAt) =>
  tx.run("INSERT INTO reports (id, created_at) VALUES (?, ?)", [id, createdAt]);

async function listFiles(tx, folder, reportId, attachments) {
  const rows = await tx.all("SELECT id FROM files WHERE report_id = ? AND listed", [reportId]);
  const missingFrom = (others) => (file) => !others.some(({ id }) => id === file.id);
  const added = attachments.filter(missingFrom(rows));
  if (added.length > 0) {
    await tx.run(
      `INSERT INTO files (report_id, id, kind, size_bytes)
       SELECT ?, value ->> 'id', value ->> 'kind', value ->> 'sizeBytes' FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET listed = 1, spare_since = NULL`,
      [reportId, JSON.stringify(added)],
    );
  }
  for (const { id } of rows.filter(missingFrom(attachments))) {
    await tx.run("UPDATE files SET listed = 0 WHERE report_id = ? AND id = ?", [reportId, id]);
    // The only copy of an announced file stays as a spare: another device may yet submit it.
    const removed = await tx.all(
      `DELETE FROM files WHERE report_id = ? AND id = ?
         AND (path IS NULL OR NOT announced OR server_state IS 'uploaded') RETURNING path`,
      [reportId, id],
    );
    await folder.release(tx, removed);
  }
}

/** Writes a report's content, or null for a deletion, and makes its files' rows follow. */
export async function writeContent(tx, folder, id, content) {
  const {
    status = "deleted",
    projectId = null,
    type = null,
    date = null,
    entries = [],
    attachments = [],
  } = content ?? {};
  await tx.run(
    `UPDATE reports SET status = ?, project_id = ?, type = ?, date = ?, total_minutes = ?, content = ?
     WHERE id = ?`,
    [status, projectId, type, date, totalMinutes(entries), content && JSON.stringify(content), id],
  );
  await listFiles(tx, folder, id, attachments);
  tx.announce("reports");
}

/** A change by the worker, together with the note that it must be sent. */
export async function writeEdit(tx, folder, id, content) {
  await writeContent(tx, folder, id, content);
  await tx.run("UPDATE reports SET touched = 1, edited = 1, unsent = 1 WHERE id = ?", [id]);
  // New content gets a new try. But no edit of a draft ends a conflict, so that stays in view.
  await tx.run(
    `DELETE FROM setbacks WHERE item =
       (SELECT id FROM reports WHERE id = ? AND (rival IS NULL OR status IN ('submitted', 'deleted')))`,
    [id],
  );
  tx.announce("outbox");
}

export const holdFile = (tx, reportId, id, path, mimeType) =>
  tx.run(
    "UPDATE files SET path = ?, mime_type = ?, spare_since = NULL WHERE report_id = ? AND id = ?",
    [path, mimeType, reportId, id],
  );
