import { Refusal } from "@oranota/domain";
import { isFile } from "../store/outbox.js";
import { createPace } from "./pace.js";
import { createRetry } from "./retry.js";
import { createRowSenders } from "./rows.js";
import { createUploader } from "./upload.js";

// Enough to fill the lanes beside the items under way. It keeps memory flat, whatever the backlog.
const LOOK_AHEAD = 16;

// These would befall every other item too. A file that cannot be read fails alone.
const endsTheRound = (error, item) =>
  !(error instanceof Refusal) ||
  error.code === "SESSION_ENDED" ||
  (error.code === "STORAGE_FAILED" && !isFile(item));

/** Gives the function that works through the outbox: stage by stage, and within a stage side by side. */
export function createPush(context, { isOnline, isStopped }) {
  const { store, clock } = context;
  const pace = createPace();
  const retry = createRetry(context, pace);
  const uploader = createUploader(context, pace);
  const senders = createRowSenders(context);

  /** Makes one request for the item. Gives false if the link seems to be down. */
  async function advance(item) {
    const wasCareful = pace.isCareful();
    const startedAt = clock.now();
    try {
      const hasGained = await (isFile(item)
        ? uploader.step(item)
        : senders[item.kind](item).then(() => true));
      if (!hasGained) return true;
      retry.noteGain(item);
      pace.noteAnswer(clock.now() - startedAt);
      return true;
    } catch (error) {
      if (isStopped() || endsTheRound(error, item)) throw error;
      return retry.noteFailure(item, error, { wasCareful, isOnline: isOnline() });
    }
  }

  /** Sends until nothing is due ("done"), the link seems down ("stalled") or `mustPause()` ("paused"). */
  return async function push(mustPause) {
    const running = new Map();
    const errors = [];
    let isStalled = false;
    const mustEnd = () => isStalled || errors.length > 0 || mustPause();

    function launch(item) {
      const others = [...running.values()];
      const isUpload = isFile(item) && uploader.isBulky(item);
      const { requests, uploads } = pace.lanes();
      if (running.has(item.item) || others.length >= requests) return;
      if (others.some(({ stage }) => stage < item.stage)) return;
      if (isUpload && others.filter((other) => other.isUpload).length >= uploads) return;
      const done = advance(item)
        .then(
          (isLinkUp) => (isStalled ||= !isLinkUp),
          (error) => errors.push(error),
        )
        .finally(() => running.delete(item.item));
      running.set(item.item, { stage: item.stage, isUpload, done });
    }

    const underWay = () => [...running.values()].map(({ done }) => done);
    try {
      while (!mustEnd()) {
        const due = await store.outbox.due(LOOK_AHEAD);
        if (mustEnd()) break;
        due.forEach(launch);
        if (running.size === 0) return "done";
        await Promise.race(underWay());
      }
    } finally {
      await Promise.all(underWay());
    }
    if (errors.length > 0) throw errors[0];
    return isStalled ? "stalled" : "paused";
  };
}
