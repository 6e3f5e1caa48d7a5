import { listReceivedReports } from "../inbox/queries.js";

const BATCH_ROWS = 250;

const COLUMNS = `r.id, r.date, r.type, r.status, r.user_id AS "userId", r.names,
  r.total_minutes AS "totalMinutes", r.content - 'attachments' AS content,
  (SELECT email FROM users WHERE id = r.user_id) AS "workerEmail"`;

/**
 * Yields all of a filter's reports in batches, oldest first. Each batch is a query of its own, so a
 * reader who is slow or gone holds no connection.
 */
export async function* reportBatches(pool, orgId, filter) {
  const page = { columns: COLUMNS, order: "ASC", limit: BATCH_ROWS };
  let cursor;
  do {
    const batch = await listReceivedReports(pool, orgId, { ...filter, cursor }, page);
    yield batch.map(({ content, names, ...columns }) => Object.assign(columns, content, names));
    cursor = batch[BATCH_ROWS - 1]?.id;
  } while (cursor);
}
