// The one player. It holds a sound only while that is to be heard, so no system can restart a paused one.
import { Refusal } from "@oranota/domain";
import { createObservable } from "../observable.js";
import { isMicrophoneOn } from "./recorder.js";

export function createPlayer({ store, media, recorder, speaker }) {
  const state = createObservable({
    // The note that sounds or is about to.
    noteId: null,
    // How much of it has been fetched, from 0 to 1, while it is on its way.
    fetched: null,
    // In seconds, by the notes' ids.
    positions: {},
    rate: 1,
    // `{ noteId, code }`
    failure: null,
  });
  let playback = null;

  const moveTo = ({ id }, seconds) =>
    state.set({ positions: { ...state.get().positions, [id]: seconds } });

  function pause() {
    playback?.sound?.stop();
    playback?.link?.release();
    playback = null;
    state.set({ noteId: null, fetched: null });
  }

  async function play(note, following = []) {
    if (isMicrophoneOn(recorder.state.get())) return;
    pause();
    const own = (playback = {});
    const ifCurrent = (action) => (value) => playback === own && action(value);
    const fail = ifCurrent((error) => {
      pause();
      const code = error instanceof Refusal ? error.code : "CANNOT_PLAY";
      state.set({ failure: { noteId: note.id, code } });
    });
    function goOn() {
      pause();
      const [next, ...rest] = following;
      moveTo(note, 0);
      if (!next) return;
      moveTo(next, 0);
      play(next, rest);
    }

    if (state.get().positions[note.id] >= note.durationSec) moveTo(note, 0);
    state.set({ noteId: note.id, fetched: note.localPath ? null : 0, failure: null });
    try {
      const onProgress = ifCurrent((fetched) => state.set({ fetched }));
      own.link = await store.files.link(await media.attachment(note, onProgress), note.mimeType);
      if (playback !== own) return own.link.release();
      state.set({ fetched: null });
      own.sound = speaker.play(own.link.uri, {
        from: state.get().positions[note.id] ?? 0,
        rate: state.get().rate,
        onPosition: ifCurrent((seconds) => moveTo(note, seconds)),
        onFinish: ifCurrent(goOn),
        onHalt: ifCurrent(pause),
        onError: fail,
      });
    } catch (error) {
      fail(error);
    }
  }

  recorder.state.subscribe((recording) => isMicrophoneOn(recording) && pause());

  return {
    state,
    /** Plays a note from where it was left, and then the `following` ones. */
    play,
    pause,

    seek(note, seconds) {
      const within = Math.min(Math.max(seconds, 0), note.durationSec);
      moveTo(note, within);
      if (state.get().noteId === note.id) playback.sound?.seek(within);
    },

    setRate(rate) {
      state.set({ rate });
      playback?.sound?.setRate(rate);
    },
  };
}
