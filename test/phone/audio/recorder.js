import fs from "node:fs";
import { AppState, Platform } from "react-native";
import { adtsFrame, FRAMES_PER_SECOND } from "../adts";
import { Directory, File, Paths } from "../doubles/expo-file-system";
import { later, system } from "../system";
import { audioSession, isIos, SharedObject } from "./session";

const MP4_WITHOUT_INDEX = "\0\0\0\x10ftypM4A \0\0\0\0\0\0\0\0mdat";

const recorders = new Set();
const inState = (...states) => [...recorders].filter(({ state }) => states.includes(state));
let fileCount = 0;

class AudioRecorder extends SharedObject {
  // "idle", "prepared", "recording", "paused" or "failed"
  state = "idle";
  seconds = 0;

  constructor(options) {
    super(recorders);
    if (!options.outputFormat) throw new Error("The constructor takes one platform's options");
  }

  get uri() {
    return this.file.uri;
  }

  get isRecording() {
    this.assertAlive();
    return this.state === "recording" || (this.state === "failed" && !isIos);
  }

  async prepareToRecordAsync(options) {
    await later();
    if (!isIos && this.state !== "idle") throw new Error("Already prepared");
    if (microphone.refusesAdts && options.extension === ".aac") throw new Error("Cannot prepare");
    this.prepare(options);
  }

  /** Without options, iOS empties the last file and uses it again. */
  prepare(options) {
    if (options || !isIos) {
      const root = options?.directory === "document" ? Paths.document : Paths.cache;
      const folder = new Directory(root, isIos ? "ExpoAudio" : "Audio");
      folder.create({ idempotent: true });
      this.options = options;
      this.file = new File(folder, `recording-${++fileCount}${options.extension}`);
    }
    fs.writeFileSync(this.file.path, this.options.extension === ".aac" ? "" : MP4_WITHOUT_INDEX);
    Object.assign(this, { state: "prepared", seconds: 0 });
  }

  record({ forDuration = Infinity } = {}) {
    this.assertAlive();
    if (isIos && !audioSession.mode.allowsRecording) throw new Error("Recording is not allowed");
    if (!isIos && (microphone.isBusy || this.isRecording)) throw new Error("start failed");
    if (microphone.isBusy || this.state === "idle") return;
    Object.assign(this, { state: "recording", limit: forDuration });
    if (isIos) audioSession.isActive = true;
  }

  hear(seconds, decibels) {
    const until = Math.min(this.seconds + seconds, this.limit);
    const [from, to] = [this.seconds, until].map((time) => Math.round(time * FRAMES_PER_SECOND));
    const numbers = Array.from({ length: to - from }, (_, i) => microphone.frames.length + i);
    fs.appendFileSync(this.file.path, Buffer.concat(numbers.map(adtsFrame)));
    if (!this.wasReset) microphone.frames.push(...numbers);
    Object.assign(this, { seconds: until, decibels });
    if (until === this.limit) this.finish();
  }

  getStatus() {
    this.assertAlive();
    return {
      durationMillis: Math.round(this.seconds * 1000),
      ...((isIos || this.isRecording) && { metering: this.decibels ?? -160 }),
    };
  }

  finish(state = "idle") {
    Object.assign(this, { state, seconds: 0 });
    this.emit({ isFinished: true, hasError: state === "failed" && !isIos });
    this.emit({ isFinished: true, hasError: false });
  }

  async stop() {
    this.assertAlive();
    await later();
    if (!isIos && Platform.Version < 29 && this.state === "paused") await new Promise(() => {});
    const needsIndex = this.options.extension === ".m4a" && this.seconds > 0;
    this.finish();
    if (!needsIndex) return;
    const { toM4a } = jest.requireActual("@oranota/client/voice/m4a.js");
    const frames = this.file.bytesSync().slice(MP4_WITHOUT_INDEX.length);
    fs.writeFileSync(this.file.path, (await toM4a([frames])).bytes);
  }
}

export const AudioModule = { AudioRecorder };

export const microphone = {
  isOn: () => inState("recording").length > 0,

  /** Whether any recorder has not been released. */
  isHeld: () => recorders.size > 0,

  /** Sound reaches the phone. The numbers of the frames that were written are added to `frames`. */
  hear(seconds, decibels = -20) {
    if (isIos && !(audioSession.isActive && audioSession.mode.allowsRecording)) return;
    inState("recording").forEach((recorder) => recorder.hear(seconds, decibels));
  },

  /** As for a call: recorders are paused, and no event tells of it. */
  interrupt: () => inState("recording").forEach((recorder) => (recorder.state = "paused")),

  /** The system's media service dies. iOS then prepares every recorder again, on a new file. */
  fail() {
    for (const recorder of recorders) {
      // The service takes longer to come back than the app takes to let a recorder go.
      if (recorder.wasReset) continue;
      recorder.finish("failed");
      recorder.wasReset = Boolean(recorder.limit);
      if (isIos && recorder.options) recorder.prepare(recorder.options);
    }
  },

  /** The app is killed, in the middle of a frame. */
  forgetApp() {
    for (const { file } of inState("recording"))
      fs.appendFileSync(file.path, adtsFrame(0).subarray(0, 40));
    recorders.clear();
    audioSession.mode = {};
  },
};

beforeEach(() => {
  recorders.clear();
  Object.assign(microphone, {
    frames: [],
    isAllowed: false,
    // What the user says when asked, or a promise of it.
    answer: true,
    isBusy: false,
    refusesAdts: false,
  });
});

AppState.addEventListener("change", (phase) => {
  if (phase === "background") microphone.interrupt();
  if (phase !== "active" || (isIos && !audioSession.mode.allowsRecording)) return;
  for (const recorder of inState("paused", isIos && "prepared")) recorder.state = "recording";
});

export const getRecordingPermissionsAsync = () =>
  later().then(() => ({ granted: microphone.isAllowed }));

/** Its dialog takes the app out of the front. */
export async function requestRecordingPermissionsAsync() {
  system.setAppState(isIos ? "inactive" : "background");
  await later();
  microphone.isAllowed = await microphone.answer;
  later().then(() => system.setAppState("active"));
  return { granted: microphone.isAllowed };
}
