// A feed numbers the changes that devices pull: one for each worker's reports, one for each firm's
// projects. Writers take turns, so steps commit in the order of their positions and a pull skips
// none. A step's stamp is its position and a random part. A database restored from a backup uses
// the lost positions again but never their stamps, which is how it knows a cursor from the lost time.
import { randomBytes } from "node:crypto";
import { firstRow, transaction } from "./database.js";

const START = { position: 0, stamp: "0", createdAt: null };
const PAGE_ROWS = 100;
// A page must come through within a call's time on a very slow link.
const PAGE_BYTES = 96 * 1024;

/** Runs `work(db)` in a transaction that has the feed to itself. Never await a socket inside it. */
export const writeToFeed = (pool, feedId, work) =>
  transaction(pool, async (db) => {
    await db.query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [feedId]);
    return work(db);
  });

/** Adds a step, inside `writeToFeed`. Exactly one row is to carry its position. */
export const addStep = (db, feedId, now) =>
  firstRow(
    db,
    `INSERT INTO feed_steps (feed_id, position, stamp, created_at)
     SELECT $1, next, next || '.' || $2, $3
     FROM (SELECT coalesce(max(position), 0) + 1 AS next FROM feed_steps WHERE feed_id = $1) head
     RETURNING position, stamp`,
    [feedId, randomBytes(6).toString("hex"), now],
  );

const STEP = `SELECT position, stamp, created_at AS "createdAt" FROM feed_steps WHERE feed_id = $1`;

/** The step that a cursor names, or null if this database never took it. */
export async function findStep(db, feedId, cursor) {
  if (cursor === START.stamp) return START;
  const position = /^(\d{1,9})\.[0-9a-f]+$/.exec(cursor)?.[1];
  if (!position) return null;
  return firstRow(db, `${STEP} AND position = $2 AND stamp = $3`, [feedId, position, cursor]);
}

/**
 * One page of what changed after the step `since`; of everything if that is null.
 * `load({ after, upTo, limit })` gives the changed rows, each with its `position`, in that order.
 */
export async function readFeed(db, feedId, since, load) {
  const head = (await firstRow(db, `${STEP} ORDER BY position DESC LIMIT 1`, [feedId])) ?? START;
  const range = { after: since?.position ?? 0, upTo: head.position, limit: PAGE_ROWS + 1 };
  const changed = range.after < range.upTo ? await load(range) : [];

  const page = [];
  let bytes = 0;
  for (const row of changed.slice(0, PAGE_ROWS)) {
    bytes += JSON.stringify(row).length;
    if (bytes > PAGE_BYTES && page.length > 0) break;
    page.push(row);
  }
  const hasMore = page.length < changed.length;
  const last = hasMore
    ? await firstRow(db, `${STEP} AND position = $2`, [feedId, page.at(-1).position])
    : head;
  return { cursor: last.stamp, hasMore, full: !since, page };
}
