import { AppState } from "react-native";
import { FRAMES_PER_SECOND, framesIn } from "../adts";
import { File } from "../doubles/expo-file-system";
import { later } from "../system";
import { audioSession, isIos, setIsAudioActiveAsync, SharedObject } from "./session";

const players = new Set();
const playing = () => [...players].filter((player) => player.playing);

class AudioPlayer extends SharedObject {
  isLoaded = false;
  playing = false;
  currentTime = 0;
  rate = 1;

  constructor({ uri }, options) {
    super(players);
    Object.assign(this, { file: new File(uri), options });
    later().then(() => {
      const isKnown = this.file.exists && /\.(m4a|aac)$/.test(uri);
      this.duration = isKnown ? framesIn(this.file.bytesSync()).length / FRAMES_PER_SECOND : 0;
      this.isLoaded = this.duration > 0;
      this.tell({ error: this.isLoaded ? null : "Cannot open" });
    });
  }

  tell(news) {
    const { isLoaded, playing, currentTime, duration } = this;
    const timeControlStatus = playing ? "playing" : "paused";
    this.emit({ isLoaded, playing, currentTime, duration, timeControlStatus, ...news });
  }

  play() {
    this.assertAlive();
    if (isIos) audioSession.isActive = true;
    this.playing = audioSession.isActive;
    this.tell();
  }

  pause() {
    this.assertAlive();
    this.playing = false;
    this.tell();
    if (isIos && !this.options?.keepAudioSessionActive) setIsAudioActiveAsync(false);
  }

  async seekTo(seconds, toleranceMs = Infinity) {
    this.assertAlive();
    await later();
    this.currentTime = isIos && toleranceMs > 0 ? Math.floor(seconds / 2) * 2 : seconds;
    this.tell();
  }

  setPlaybackRate(rate) {
    this.assertAlive();
    this.rate = rate;
  }

  /** It neither stops nor frees the player. */
  remove() {}

  advance(seconds) {
    this.currentTime = Math.min(this.currentTime + seconds * this.rate, this.duration);
    this.playing = this.currentTime < this.duration;
    if (this.playing || isIos) this.tell();
    if (!this.playing) this.tell({ didJustFinish: true });
  }
}

export const createAudioPlayer = (source, options) => new AudioPlayer(source, options);

export const loudspeaker = {
  /** What can be heard, with the silent switch on. */
  sounds() {
    const { playsInSilentMode, shouldRouteThroughEarpiece } = audioSession.mode;
    if (!playsInSilentMode || shouldRouteThroughEarpiece || !audioSession.isActive) return [];
    return playing().map(({ file, currentTime, rate }) => ({ path: file.name, currentTime, rate }));
  },

  isHeld: () => players.size > 0,

  listen: (seconds) => playing().forEach((player) => player.advance(seconds)),

  /** The system pauses the players, and starts them again when the app is next in front. */
  interrupt() {
    for (const player of playing()) {
      Object.assign(player, { playing: false, wasPlaying: true });
      player.tell();
    }
  },
};

beforeEach(() => players.clear());

AppState.addEventListener("change", (phase) => {
  if (phase === "background") loudspeaker.interrupt();
  if (phase === "active") players.forEach((player) => player.wasPlaying && player.play());
});
