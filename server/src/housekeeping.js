// Clears away what has run out. A finished file is never removed just because no row names it: the
// database may have been restored from a backup, and a device may yet bring the row back.
import { DAY_MS } from "@oranota/domain";
import { removeDroppedFiles } from "./features/attachments/dropped.js";
import { deleteExpiredAccess } from "./features/auth/queries.js";

const INTERVAL_MS = 60 * 60_000;
const KEEP_MS = 30 * DAY_MS;

export async function tidyUp(services) {
  const now = services.clock.now();
  const longAgo = new Date(now - KEEP_MS);
  await deleteExpiredAccess(services.pool, now);
  await removeDroppedFiles(services, longAgo);
  await services.media.removePartialsBefore(longAgo);
}

/** Tidies up now and every hour. Any number of servers may do so at once. */
export function startHousekeeping(services, log) {
  let rounds = Promise.resolve();
  function addRound() {
    rounds = rounds
      .then(() => tidyUp(services))
      .catch((error) => log.warn(error, "Housekeeping failed"));
  }
  addRound();
  const timer = setInterval(addRound, INTERVAL_MS).unref();
  return {
    stop() {
      clearInterval(timer);
      return rounds;
    },
  };
}
