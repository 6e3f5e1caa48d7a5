import { TRANSFER } from "@oranota/domain";

const { minSliceBytes, maxSliceBytes, callTimeoutMs } = TRANSFER;

// A slice is sized for a third of a call's time, so the link may get much slower before one fails.
const AIM_MS = callTimeoutMs / 3;
// Three uploads keep the link full while one waits for its answer. A browser opens six connections.
const LANES = { uploads: 3, requests: 6 };
const ONE_AT_A_TIME = { uploads: 1, requests: 1 };

/** Fits the size and number of requests to what the link has shown it can do. */
export function createPace() {
  let sliceBytes = 2 * minSliceBytes;
  let isCareful = false;
  // Whether a cut costs the whole slice, as behind a proxy that passes on only complete requests.
  let cutsAreCostly = null;
  const resize = (bytes) =>
    (sliceBytes = Math.floor(Math.min(maxSliceBytes, Math.max(minSliceBytes, bytes))));

  return {
    sliceBytes: () => sliceBytes,
    lanes: () => (isCareful ? ONE_AT_A_TIME : LANES),
    isCareful: () => isCareful,

    noteSlice(bytes, elapsedMs) {
      const fitting = (bytes * AIM_MS) / Math.max(1, elapsedMs);
      const most = cutsAreCostly ? sliceBytes + minSliceBytes / 2 : 2 * sliceBytes;
      // A short last slice is mostly round trip, and says nothing against the present size.
      resize(
        elapsedMs > AIM_MS
          ? Math.min(sliceBytes, fitting)
          : Math.min(most, Math.max(sliceBytes, fitting)),
      );
    },

    noteAnswer(elapsedMs) {
      if (elapsedMs < AIM_MS / LANES.requests) isCareful = false;
    },

    noteCut(sentBytes, keptBytes) {
      if (keptBytes > 0 && keptBytes < sentBytes) cutsAreCostly = false;
      else if (keptBytes === 0 && (cutsAreCostly ??= true)) resize(sliceBytes * 0.7);
    },

    noteTimeout() {
      isCareful = true;
      resize(minSliceBytes);
    },
  };
}
