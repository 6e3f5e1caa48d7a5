// What becomes of an item whose request did not go through.
import { TRANSFER } from "@oranota/domain";
import { isUnanswered } from "../session/http.js";

const DROPS_IN_A_ROW = 4;

// A 401 that a refresh did not cure is no verdict on the item either.
const isVerdict = ({ status, code }) =>
  code === "FILE_GONE" || (status < 500 && ![401, 408, 429].includes(status));

export function createRetry({ store }, pace) {
  const { outbox, exchange, projects } = store;
  // For each item, the drops since anything at all was last gained.
  const drops = new Map();
  // For each item, the refusal that was last answered with a remedy. The same one again is a failure.
  const mended = new Map();

  /** Refusals that the device can answer by itself, mostly from a server restored from a backup. */
  function remedyFor({ kind, reportId }, code) {
    if (code === "PROJECT_NOT_FOUND") return () => projects.resendFor(reportId);
    // The server has let go of the bytes, and the file's next step finds that out.
    if (code === "CHECKSUM_MISMATCH") return () => {};
    const lacksReport = code === "NOT_FOUND" || code === "REPORT_NOT_SUBMITTED";
    return lacksReport && !["report", "deletion"].includes(kind)
      ? () => exchange.resendReport(reportId)
      : null;
  }

  const spendAttempt = (item, code) =>
    outbox.setBack(item, {
      code,
      attempts: item.attempts + 1,
      waitMs: TRANSFER.retryWaitsMs[item.attempts],
    });

  const postpone = (item, code) =>
    outbox.setBack(item, { code, attempts: item.attempts, waitMs: TRANSFER.retryWaitsMs[0] });

  async function noteDrop(item, code, { wasCareful, isOnline }) {
    if (code === "TIMED_OUT") pace.noteTimeout();
    if (code === "TIMED_OUT" && !wasCareful) return true;
    const count = (drops.get(item.item) ?? 0) + 1;
    drops.set(item.item, count);
    if (count < DROPS_IN_A_ROW && isOnline) return true;
    drops.delete(item.item);
    // A portal's page, like no network at all, is no fault of the item.
    await (isOnline && code !== "NOT_REACHABLE" ? spendAttempt(item, code) : postpone(item, code));
    return false;
  }

  async function noteVerdict(item, code) {
    const remedy = remedyFor(item, code);
    if (!remedy) return outbox.setBack(item, { code, refused: true });
    if (mended.get(item.item) === code) {
      mended.delete(item.item);
      return spendAttempt(item, code);
    }
    await remedy();
    mended.set(item.item, code);
  }

  return {
    noteGain({ item }) {
      drops.clear();
      // A file gains bytes on its way to the next wrong sum as well.
      if (mended.get(item) !== "CHECKSUM_MISMATCH") mended.delete(item);
    },

    /** Gives false if the link itself seems to be down. */
    async noteFailure(item, error, circumstances) {
      const { code } = error;
      if (isUnanswered(error) || code === "OFFSET_AHEAD")
        return noteDrop(item, code, circumstances);
      await (isVerdict(error) ? noteVerdict(item, code) : spendAttempt(item, code));
      return true;
    },
  };
}
