// expo-audio's recorder for browsers holds everything in memory until it stops. This one stores each
// second as it comes.
import { createQueue, partPath, VOICE_FORMAT } from "@oranota/client";
import { Refusal } from "@oranota/domain";
import crypto from "./crypto";
import files from "./files";

const PART_MS = 1000;

// Twice a note's rate, as it is encoded once more.
const OPUS = { mimeType: "audio/webm", audioBitsPerSecond: 2 * VOICE_FORMAT.bitRate };
const AAC = { mimeType: "audio/mp4", audioBitsPerSecond: VOICE_FORMAT.bitRate };

// As on a phone, nothing is filtered out: the noise of a pump may be what the note is about.
const SOUND = {
  channelCount: VOICE_FORMAT.numberOfChannels,
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: true,
};

const REFUSALS = {
  NotAllowedError: "MICROPHONE_DENIED",
  SecurityError: "MICROPHONE_DENIED",
  NotFoundError: "MICROPHONE_MISSING",
};

const loadConverter = () => import("./aacEncoder");

/** Opus needs a decoder to become AAC. A Safari without one records AAC itself. */
const bestFormat = () =>
  (window.AudioDecoder ? [OPUS, AAC] : [AAC, OPUS]).find(({ mimeType }) =>
    MediaRecorder.isTypeSupported(mimeType),
  );

function createMeter(stream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    decibels() {
      if (context.state !== "running") return undefined;
      analyser.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    },
    close: () => context.close(),
  };
}

function createInput(stream, folder) {
  const name = `recording-${crypto.uuid()}`;
  const inTurn = createQueue();
  // What follows a gap cannot be played, so a part that cannot be stored holds up the later ones.
  const unstored = [];
  let storedCount = 0;
  let isStorageFull = false;
  let running = null;

  async function store() {
    try {
      while (unstored.length > 0) {
        await folder.write(partPath(name, storedCount), await unstored[0].arrayBuffer());
        unstored.shift();
        storedCount += 1;
      }
    } catch {
      isStorageFull = true;
    }
  }

  return {
    prepare: async () => name,

    record() {
      const recorder = new MediaRecorder(stream, bestFormat());
      recorder.ondataavailable = ({ data }) => {
        unstored.push(data);
        inTurn(store);
      };
      const stopped = new Promise((resolve) => (recorder.onstop = resolve));
      recorder.start(PART_MS);
      running = { recorder, stopped, since: performance.now(), meter: createMeter(stream) };
      // So that it is there by the time of Stop.
      Promise.allSettled([loadConverter()]);
    },

    poll: () => ({
      isRecording: running.recorder.state === "recording",
      seconds: (performance.now() - running.since) / 1000,
      decibels: running.meter.decibels(),
      isStorageFull,
    }),

    async stop() {
      running?.recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      running?.meter.close();
      await running?.stopped;
      await inTurn(store);
    },
  };
}

export default {
  async open(workspace) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: SOUND }).catch((cause) => {
      throw new Refusal(REFUSALS[cause.name] ?? "MICROPHONE_BUSY", undefined, { cause });
    });
    return createInput(stream, files(workspace));
  },

  // The parts are written straight into the workspace's files.
  collect: async () => {},

  loadConverter,
};
