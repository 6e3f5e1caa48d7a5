// Reports as the screens show them.
import { listMails } from "./mails.js";
import { listTakes } from "./takes.js";

// A report keeps the names that the server noted when it was submitted. Until then it follows its project.
const named = (kept, current) =>
  `iif(r.received_at IS NULL AND p.id IS NOT NULL, p.data ->> '${current}', r.names ->> '${kept}') AS ${kept}`;

const SUMMARY = `r.id, r.date, r.type, r.status, r.total_minutes AS totalMinutes,
  r.project_id AS projectId, r.received_at AS receivedAt, ${named("projectName", "name")}`;

const FROM = "FROM reports r LEFT JOIN projects p ON p.id = r.project_id";

const WAITING = `SELECT coalesce(o.report_id, o.id) AS id, max(s.item IS NOT NULL AND s.wait_ms IS NULL) AS failed
  FROM outbox o LEFT JOIN setbacks s USING (item)
  WHERE coalesce(o.report_id, o.id) IN (SELECT value FROM json_each(?)) GROUP BY 1`;

const FILES = `SELECT f.id, f.path AS localPath, f.mime_type AS mimeType, f.received_bytes AS receivedBytes,
    coalesce(f.server_state, 'pending') AS uploadState
  FROM files f WHERE f.report_id = ? AND f.listed`;

export function createReportViews({ db, isLocalOnly }) {
  /** Adds `syncState`: "synced", "pending", "failed", or "local" for what stays on the device. */
  async function withSyncState(reader, reports) {
    const ids = JSON.stringify(reports.flatMap(({ id, projectId }) => [id, projectId]));
    const rows = isLocalOnly ? [] : await reader.all(WAITING, [ids]);
    const waiting = new Map(rows.map(({ id, failed }) => [id, failed]));
    function syncStateOf({ id, projectId, date, touched = true }) {
      if (isLocalOnly || !touched || !projectId || !date) return "local";
      if (!waiting.has(id)) return "synced";
      return waiting.get(id) || waiting.get(projectId) ? "failed" : "pending";
    }
    return reports.map((report) => ({ ...report, syncState: syncStateOf(report) }));
  }

  return {
    /** The newest reports' summaries. The status "submitted" includes the reviewed ones. */
    list: ({ status = null, projectId, limit = 50, offset = 0 } = {}) =>
      db.read(async (reader) => {
        const reports = await reader.all(
          `SELECT ${SUMMARY} ${FROM}
           WHERE r.status <> 'deleted' AND (?1 IS NULL OR ?1 = iif(r.status = 'reviewed', 'submitted', r.status))
             AND r.touched ${projectId ? "AND r.project_id = ?4" : ""}
           ORDER BY r.date DESC, r.created_at DESC LIMIT ?2 OFFSET ?3`,
          [status, limit, offset, ...(projectId ? [projectId] : [])],
        );
        return withSyncState(reader, reports);
      }),

    /** The whole report with the state of its files, its `emails` and its unfinished `takes`, or null. */
    get: (id) =>
      db.read(async (reader) => {
        const row = await reader.first(
          `SELECT ${SUMMARY}, ${named("projectNumber", "number")}, ${named("customerName", "customerName")},
             ${named("address", "address")}, r.touched, r.content
           ${FROM} WHERE r.id = ? AND r.status <> 'deleted'`,
          [id],
        );
        if (!row) return null;
        const [{ content: json, ...summary }] = await withSyncState(reader, [row]);
        const content = JSON.parse(json);
        const files = await reader.all(FILES, [id]);
        const attachments = content.attachments.map((attachment) => ({
          ...attachment,
          ...files.find((file) => file.id === attachment.id),
          reportId: id,
        }));
        return {
          ...content,
          ...summary,
          attachments,
          emails: await listMails(reader, id),
          takes: await listTakes(reader, id),
        };
      }),
  };
}
