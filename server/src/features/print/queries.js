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
  const read = (cursor) => listReceivedReports(pool, orgId, { ...filter, cursor }, page);
  for (let next = read(); next;) {
    const batch = await next;
    // The database works on the next batch while this one is written. Nobody may be left to await it.
    next = batch.length === BATCH_ROWS ? read(batch.at(-1).id) : null;
    next?.catch(() => {});
    yield batch.map(({ content, names, ...columns }) => Object.assign(columns, content, names));
  }
}
