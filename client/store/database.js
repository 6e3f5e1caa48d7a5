import { Refusal } from "@oranota/domain";
import { createEmitter } from "../observable.js";
import { createQueue } from "../queue.js";

/** Runs a step on the device's storage, and puts any fault in terms that a user can act on. */
export async function onStorage(step) {
  try {
    return await step();
  } catch (cause) {
    throw new Refusal("STORAGE_FAILED", undefined, { cause });
  }
}

/**
 * Puts every statement of a connection through one queue. Without it, expo-sqlite lets a query join
 * whichever transaction is open, and half commits two that overlap.
 */
export function createDatabase(connection) {
  const inTurn = createQueue();
  const commits = createEmitter();
  const exec = (sql) => onStorage(() => connection.exec(sql));
  const run = (sql, values = []) => onStorage(() => connection.run(sql, values));
  const all = (sql, values = []) => onStorage(() => connection.all(sql, values));
  const first = async (sql, values) => (await all(sql, values))[0] ?? null;

  async function transact(work) {
    const subjects = new Set();
    const followUps = [];
    const announce = (...changed) => changed.forEach((subject) => subjects.add(subject));
    const afterCommit = (step) => followUps.push(step);
    let result;
    try {
      await exec("BEGIN IMMEDIATE");
      result = await work({ exec, run, all, first, announce, afterCommit });
      await exec("COMMIT");
    } catch (error) {
      // On a full disk SQLite has rolled back by itself, and refuses to do it again.
      await Promise.allSettled([exec("ROLLBACK")]);
      throw error;
    }
    // Follow-ups only tidy up, and the next start does what they could not.
    await Promise.allSettled(followUps.map(async (step) => step()));
    if (subjects.size > 0) commits.emit([...subjects]);
    return result;
  }

  return {
    all: (sql, values) => inTurn(() => all(sql, values)),
    first: (sql, values) => inTurn(() => first(sql, values)),
    /** Runs several reads with no write in between. */
    read: (work) => inTurn(() => work({ all, first })),
    /** Runs `work(tx)` as one transaction. Never await the network inside it. */
    write: (work) => inTurn(() => transact(work)),
    /** Tells of each commit which subjects it announced. */
    subscribe: commits.subscribe,
    close: () => inTurn(() => connection.close()),
  };
}
