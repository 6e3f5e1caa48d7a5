// What waits to be sent, and why.
import { isConflict, TRANSFER } from "@oranota/domain";

const ITEMS = `outbox o LEFT JOIN setbacks s USING (item)
  LEFT JOIN files f ON o.stage = 3 AND f.report_id = o.report_id AND f.id = o.id`;

// With the time as ?1. A wait that seems to begin in the future began on a clock that has since been
// corrected, and is over.
const DUE_AT = `iif(s.item IS NOT NULL AND s.wait_ms IS NULL OR NOT o.ready, NULL, max(?1,
  iif(s.since <= ?1, s.since + s.wait_ms, 0),
  iif(o.paused_since <= ?1, o.paused_since + ${TRANSFER.draftIntervalMs}, 0)))`;

const COLUMNS = `o.item, o.stage, o.kind, o.report_id AS reportId, o.id, coalesce(s.attempts, 0) AS attempts,
  f.path, f.size_bytes AS sizeBytes, f.received_bytes AS receivedBytes, f.given_up AS isGivenUp`;

const ORDER = "ORDER BY o.stage, o.place, f.rowid";

export const isFile = ({ stage }) => stage === 3;

/** Drops the setbacks of what has gone through or gone away. */
export const forgetOldSetbacks = (tx) =>
  tx.run("DELETE FROM setbacks WHERE item NOT IN (SELECT item FROM outbox)");

export function writeSetback(
  tx,
  item,
  { code, attempts = 0, since, waitMs = null, refused = false },
) {
  tx.announce("reports");
  return tx.run("REPLACE INTO setbacks VALUES (?, ?, ?, ?, ?, ?)", [
    item,
    code,
    attempts,
    since,
    waitMs,
    Number(refused),
  ]);
}

/** What an item is waiting for, if it cannot go by itself. */
function blockerOf(row) {
  if (row.ready) return null;
  if (row.kind === "report") return row.projectId && row.date ? "project" : "details";
  return isFile(row) && row.serverState ? "otherDevice" : "report";
}

function waysOutOf(row, blocker) {
  const isStuckFile =
    isFile(row) &&
    !row.isGivenUp &&
    (row.refused || row.code === "CHECKSUM_MISMATCH" || blocker === "otherDevice");
  const hasRival = row.kind === "report" && row.hasRival && isConflict(row.code);
  return Object.entries({
    resolve: hasRival,
    retry: row.code && !hasRival,
    reopen:
      row.kind === "report" &&
      row.status === "submitted" &&
      !hasRival &&
      (row.refused || row.projectRefused),
    giveUp: isStuckFile,
    discard: row.kind === "mail" && row.isFailed,
  }).flatMap(([way, isOpen]) => (isOpen ? [way] : []));
}

function describe(row, now) {
  const blocker = blockerOf(row);
  return {
    ...row,
    blocker,
    isWaiting: row.dueAt > now,
    isFailed: Boolean(row.isFailed),
    waysOut: waysOutOf(row, blocker),
  };
}

/**
 * The waiting items, in the order of sending. `code` says why the last try failed, `dueAt` when the
 * next one is (null if none is planned), `blocker` what must come first, `waysOut` what the user can do.
 */
export async function listOutbox(db, now, { reportId = null, limit = -1 } = {}) {
  const rows = await db.all(
    `SELECT ${COLUMNS}, ${DUE_AT} AS dueAt, o.ready, f.server_state AS serverState, s.code, s.refused,
       s.item IS NOT NULL AND s.wait_ms IS NULL AS isFailed,
       r.date, r.status, r.project_id AS projectId, r.rival IS NOT NULL AS hasRival,
       coalesce(p.data ->> 'name', r.names ->> 'projectName') AS projectName,
       (SELECT refused FROM setbacks WHERE item = r.project_id) AS projectRefused
     FROM ${ITEMS} LEFT JOIN reports r ON r.id = o.report_id
     LEFT JOIN projects p ON p.id = iif(o.kind = 'project', o.id, r.project_id)
     WHERE ?2 IS NULL OR o.report_id = ?2 ${ORDER} LIMIT ?3`,
    [now, reportId, limit],
  );
  return rows.map((row) => describe(row, now));
}

export function createOutbox({ db, clock }) {
  const requeue = (sql, values) =>
    db.write((tx) => {
      tx.announce("reports", "outbox");
      return tx.run(sql, values);
    });

  return {
    list: (filter) => listOutbox(db, clock.now(), filter),

    /** How many reports and projects hold something that exists only on this device. */
    countOnlyHere: () =>
      db.first(
        `SELECT count(DISTINCT report_id) AS reports, count(*) FILTER (WHERE kind = 'project') AS projects
         FROM (SELECT o.report_id, o.kind FROM ${ITEMS} WHERE o.stage <> 3 OR f.path IS NOT NULL OR f.given_up
           UNION ALL SELECT report_id, 'take' FROM segments)`,
      ),

    retry: (item) => requeue("DELETE FROM setbacks WHERE item = ?", [item]),

    giveUpFile: (reportId, id) =>
      db.write(async (tx) => {
        await tx.run("UPDATE files SET given_up = 1 WHERE report_id = ? AND id = ?", [
          reportId,
          id,
        ]);
        await tx.run("DELETE FROM setbacks WHERE item = ? || '/' || ?", [reportId, id]);
        tx.announce("reports", "outbox");
      }),

    /** Ends every wait, and gives all that failed for a passing reason a fresh start. */
    restart: () =>
      db.write(async (tx) => {
        const restarted = await tx.all("DELETE FROM setbacks WHERE NOT refused RETURNING item");
        await tx.run("UPDATE reports SET last_sent_at = NULL WHERE unsent AND last_sent_at");
        if (restarted.length > 0) tx.announce("reports");
      }),

    due: (limit) =>
      db.all(`SELECT ${COLUMNS} FROM ${ITEMS} WHERE ${DUE_AT} = ?1 ${ORDER} LIMIT ?2`, [
        clock.now(),
        limit,
      ]),

    /** Milliseconds until the next item is due, or null if none will be. */
    timeToNext: async () =>
      (await db.first(`SELECT min(${DUE_AT}) - ?1 AS ms FROM ${ITEMS}`, [clock.now()])).ms,

    /** Notes a setback, unless the item has gone or has new content to try. */
    setBack: ({ item }, setback) =>
      db.write(async (tx) => {
        const isSame = await tx.first(
          "SELECT 1 FROM outbox WHERE item = ?1 AND NOT EXISTS (SELECT 1 FROM reports WHERE id = ?1 AND edited)",
          [item],
        );
        if (isSame) await writeSetback(tx, item, { ...setback, since: clock.now() });
      }),
  };
}
