import { createFinisher } from "./finisher.js";
import { createPlayer } from "./player.js";
import { createRecorder } from "./recorder.js";

/**
 * A workspace's voice notes. They use three more of the device's services, and none before it is needed.
 *
 * - `microphone.open(workspace)` asks for permission and gives the input for one segment: `prepare()`
 *   gives the segment's name, `record(secondsLeft)` starts it, `poll()` gives `{ isRecording, seconds,
 *   decibels, isStorageFull }`, and `stop()` may come at any point.
 *   `microphone.collect(workspace, name)` brings a segment's parts into the workspace's files.
 *   `microphone.loadConverter()` gives m4a.js, with whatever it needs for these recordings.
 * - `speaker.play(uri, { from, rate, onPosition, onFinish, onHalt, onError })` gives `{ seek(seconds),
 *   setRate(rate), stop() }`. `onHalt` tells that the system has silenced it.
 * - `keepAwake.set(isOn)`.
 */
export function createVoice(parts) {
  const { store, lifecycle } = parts;
  const finisher = createFinisher(parts);
  const recorder = createRecorder({ ...parts, finisher });
  const player = createPlayer({ ...parts, recorder });
  const stopFollowingApp = lifecycle.subscribe(recorder.followApp);

  async function finishTakes(reportId, ending) {
    const takes = await store.takes.list(reportId);
    const ended = takes.filter(({ id }) => id !== recorder.state.get().take?.id);
    await Promise.all(ended.map((take) => finisher.finish(take, ending)));
  }

  async function settle(reportId) {
    await recorder.stop("left");
    await finishTakes(reportId);
  }

  Promise.allSettled([finishTakes(null, "recovered")]);

  return {
    recorder,
    player,
    failures: finisher.state,
    retry: (take) => finisher.finish(take),

    /** Resolves once all that was said for a report is on it, and rejects if that cannot be. */
    settle,

    async close() {
      stopFollowingApp();
      player.pause();
      await Promise.allSettled([settle()]);
      await finisher.whenIdle();
    },
  };
}
