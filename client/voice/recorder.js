// The recorder's state machine: idle → starting → recording ⇄ paused → idle. Every command takes its
// turn and then looks at how things stand, so taps and interruptions may come in any order.
import { assertRoomForVoiceNote, LIMITS, Refusal } from "@oranota/domain";
import { createObservable } from "../observable.js";
import { createQueue } from "../queue.js";
import { isDeadSilent, levelOf } from "./levels.js";

const TICK_MS = 100;
const TICKS_PER_SAVE = 10;

/** How many of the latest levels the meter holds. When all are dead silent, it warns. */
export const METER_BARS = 40;

const NOTHING_HEARD = { seconds: 0, levels: [], isSilent: false };

export const isMicrophoneOn = ({ phase }) => phase === "starting" || phase === "recording";

function createCancellation() {
  let cancel;
  const cancelled = new Promise((resolve) => (cancel = resolve));
  return { cancel, cancelled };
}

export function createRecorder({
  store,
  workspace,
  finisher,
  microphone,
  keepAwake,
  clock,
  crypto,
}) {
  const { takes, reports } = store;
  const state = createObservable({
    phase: "idle",
    // `{ id, reportId }` unless idle.
    take: null,
    // What became of the last take, or the code of what kept it from starting.
    outcome: null,
    errorCode: null,
  });
  // Apart from the state, as it changes ten times a second.
  const meter = createObservable(NOTHING_HEARD);
  const inTurn = createQueue();
  let segment = null;
  let waiting = createCancellation();
  let isInBackground = false;
  // Counts the user's moves, so that an outcome which comes after the next one is not shown.
  let moves = 0;

  function measure() {
    const { decibels, seconds, ...status } = segment.input.poll();
    // A recorder that has stopped reports 0.
    segment.seconds = Math.max(segment.seconds, seconds);
    if (status.isRecording && decibels !== undefined) segment.levels.push(levelOf(decibels));
    const levels = segment.levels.slice(-METER_BARS);
    meter.set({
      seconds: segment.startsAt + segment.seconds,
      levels,
      isSilent: levels.length === METER_BARS && isDeadSilent(levels),
    });
    return status;
  }

  function tick() {
    const { isRecording, isStorageFull } = measure();
    if (meter.get().seconds >= LIMITS.voiceSeconds) return stop("limit");
    if (isStorageFull) return stop("storageFull");
    if (!isRecording || isInBackground) return stop("interrupted");
    // Only the waveform of a recovered note depends on this.
    if (++segment.ticks % TICKS_PER_SAVE === 0) Promise.allSettled([takes.noteMeasures(segment)]);
    segment.cancelTick = clock.after(TICK_MS, tick);
  }

  /** The system's question may stay open for ever, and nothing that ends a take can wait for that. */
  async function openMicrophone({ cancelled }) {
    const opening = microphone.open(workspace);
    const input = await Promise.race([cancelled, opening]);
    if (!input) Promise.allSettled([opening.then((late) => late.stop())]);
    return input;
  }

  async function record(take, input, isNew) {
    if (isNew) {
      const report = await reports.get(take.reportId);
      // Even a change of nothing has a new report listed and kept.
      if (!report?.touched) await reports.change(take.reportId, (content) => content);
      assertRoomForVoiceNote(report);
    }
    const name = await input.prepare();
    await takes.addSegment(take, name);
    const startsAt = meter.get().seconds;
    input.record(LIMITS.voiceSeconds - startsAt);
    const cancelTick = clock.after(TICK_MS, tick);
    segment = { input, name, startsAt, seconds: 0, levels: [], ticks: 0, cancelTick };
    keepAwake.set(true);
  }

  async function start(reportId, cancellation) {
    if (state.get().take?.reportId !== reportId) await end("left");
    if (segment) return;
    const isNew = !state.get().take;
    const take = state.get().take ?? { id: crypto.uuid(), reportId };
    state.set({ phase: "starting", take, errorCode: null });
    let input;
    let errorCode = null;
    try {
      input = await openMicrophone(cancellation);
      if (input) await record(take, input, isNew);
    } catch (error) {
      errorCode = error instanceof Refusal ? error.code : "MICROPHONE_BUSY";
      await Promise.allSettled([input?.stop()]);
      if (isNew) Promise.allSettled([finisher.discard(take)]);
    }
    if (segment) state.set({ phase: "recording" });
    else state.set({ errorCode, ...(isNew ? { phase: "idle", take: null } : { phase: "paused" }) });
  }

  async function releaseMicrophone() {
    if (!segment) return;
    measure();
    const ended = segment;
    segment = null;
    ended.cancelTick();
    keepAwake.set(false);
    await Promise.allSettled([ended.input.stop(), takes.noteMeasures(ended)]);
  }

  /** Gives the take that the recorder had, if any. */
  async function letGo() {
    await releaseMicrophone();
    const { take } = state.get();
    moves += 1;
    state.set({ phase: "idle", take: null, outcome: null, errorCode: null });
    meter.set(NOTHING_HEARD);
    return take;
  }

  async function end(ending) {
    const take = await letGo();
    if (!take) return;
    const move = moves;
    const tell = (outcome) => move === moves && state.set({ outcome });
    // The finisher shows its own failures.
    Promise.allSettled([finisher.finish(take, ending).then(tell)]);
  }

  function cutIn(command) {
    waiting.cancel();
    waiting = createCancellation();
    return inTurn(command);
  }

  const stop = (ending = null) => cutIn(() => end(ending));

  return {
    state,
    meter,

    /** Starts a take, or continues the paused one. A refusal shows as the state's `errorCode`. */
    start(reportId) {
      const cancellation = waiting;
      return inTurn(() => start(reportId, cancellation));
    },

    pause: () =>
      cutIn(async () => {
        await releaseMicrophone();
        if (state.get().take) state.set({ phase: "paused" });
      }),

    /** Frees the microphone and hands the take to the finisher, for which it does not wait. */
    stop,

    async discard(take) {
      await cutIn(() => state.get().take?.id === take.id && letGo());
      await finisher.discard(take);
    },

    /** A permission dialog also takes the app out of the front, but it does so before recording. */
    followApp(appPhase) {
      isInBackground = appPhase === "background";
      if (segment && appPhase !== "active") stop("interrupted");
    },
  };
}
