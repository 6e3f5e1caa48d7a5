// A microphone that plays a known signal, and what a fitter does with the recorder.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { button } from "../support/browser.js";
import { scratchFolder } from "../support/folders.js";
import { dialog } from "./actions.js";

// A tone that rises steadily, so its pitch tells which moment of the signal it is.
const SIGNAL = { startHz: 300, hzPerSecond: 50, seconds: 60, sampleRate: 48_000 };

function signalFile(amplitude) {
  const { startHz, hzPerSecond, seconds, sampleRate } = SIGNAL;
  const samples = new Int16Array(seconds * sampleRate).map((_, index) => {
    const time = index / sampleRate;
    const swell = 0.55 + 0.45 * Math.sin(5 * time);
    const cycles = (startHz + (hzPerSecond * time) / 2) * time;
    return 32_767 * amplitude * swell * Math.sin(2 * Math.PI * cycles);
  });
  const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const file = path.join(scratchFolder(), "signal.wav");
  const wav = [
    ...[Buffer.from("RIFF"), numbers(36 + samples.byteLength), Buffer.from("WAVEfmt ")],
    // PCM with one channel, and samples of two bytes.
    numbers(16, 0x1_0001, sampleRate, 2 * sampleRate, 0x10_0002),
    ...[Buffer.from("data"), numbers(samples.byteLength), Buffer.from(samples.buffer)],
  ];
  writeFileSync(file, Buffer.concat(wav));
  return file;
}

/** Chromium's arguments for that microphone. A page must still be given the permission. */
export const microphoneArgs = (amplitude = 0.5) => [
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-audio-capture=${signalFile(amplitude)}`,
];

export const WITH_MICROPHONE = { permissions: ["microphone"] };

/** Lets `audioOf(page)` see the recorders and players that the page makes. */
export const watchAudio = (page) =>
  page.addInitScript(() => {
    const { MediaRecorder, Audio } = globalThis;
    const made = (globalThis.madeAudio = { recorders: [], players: [] });
    globalThis.MediaRecorder = class extends MediaRecorder {
      start(...options) {
        super.start(...options);
        made.recorders.push(Object.assign(this, { startedAt: performance.now() }));
      }
      stop() {
        super.stop();
        this.stoppedAt = performance.now();
      }
    };
    globalThis.Audio = function (uri) {
      made.players.push(new Audio(uri));
      return made.players.at(-1);
    };
  });

export const audioOf = (page) =>
  page.evaluate(() => {
    const { recorders, players } = globalThis.madeAudio;
    const times = recorders.map((each) => (each.stoppedAt ?? performance.now()) - each.startedAt);
    return {
      isMicrophoneOn: recorders.some(({ stream }) => stream.active),
      recordedSeconds: times.reduce((total, time) => total + time, 0) / 1000,
      sounds: players
        .filter(({ paused }) => !paused)
        .map(({ duration, currentTime, playbackRate, preservesPitch }) => ({
          ...{ duration, currentTime, playbackRate, preservesPitch },
        })),
    };
  });

/** Decodes a file in the page. Gives its `seconds`, and for how many of them it follows the signal. */
export const listenTo = (page, bytes) =>
  page.evaluate(
    async ([bytes, { hzPerSecond, sampleRate }]) => {
      const context = new globalThis.OfflineAudioContext(1, 1, sampleRate);
      const sound = await context.decodeAudioData(bytes.buffer);
      const samples = sound.getChannelData(0);
      const step = 0.2;
      const pitches = Array.from({ length: sound.duration / step }, (_, index) => {
        const part = samples.subarray(index * step * sampleRate, (index + 1) * step * sampleRate);
        return part.filter((sample, at) => at && sample < 0 !== part[at - 1] < 0).length / 2 / step;
      });
      const rising = pitches.filter(
        (pitch, index) => Math.abs((pitch - pitches[index - 1]) / hzPerSecond - step) < 0.75 * step,
      );
      return { seconds: sound.duration, signalSeconds: (rising.length + 1) * step };
    },
    [new Uint8Array(bytes), SIGNAL],
  );

export const note = (scope, number = 1) =>
  scope.getByRole("group", { name: `Voice note ${number}` });

/** Opens the Attachments sheet of the open draft, and gives it. */
export async function openRecorder(page) {
  await button(page, "Record voice").click();
  return dialog(page, "Attachments");
}

/** Starts or continues, and waits until the timer has reached `seconds`. */
export async function speakUntil(page, seconds) {
  await page.getByRole("button", { name: /^(Start recording|Continue)$/ }).click();
  await page.waitForFunction(
    (wanted) => {
      const shown = globalThis.document.querySelector("[role=timer]").textContent.split(":");
      return 60 * shown[0] + Number(shown[1]) >= wanted;
    },
    seconds,
    { polling: 50, timeout: (seconds + 30) * 1000 },
  );
}
