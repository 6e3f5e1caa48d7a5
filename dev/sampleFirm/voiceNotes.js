import { registerAacEncoder } from "@mediabunny/aac-encoder";
import { LIMITS } from "@oranota/domain";
import { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output } from "mediabunny";

const SAMPLE_RATE = 44_100;

registerAacEncoder();

/** From 0 to 1: syllables within phrases, with a breath between them. */
const loudnessAt = (second) =>
  Math.abs(Math.sin(second * 11 + Math.sin(second * 3))) *
  Math.min(1, Math.max(0, Math.sin(second * 2.1) + 0.75));

function hum(seconds) {
  let phase = 0;
  return Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => {
    const second = index / SAMPLE_RATE;
    const pitch = 135 + 22 * Math.sin(second * 2.6) + 9 * Math.sin(second * 9);
    phase += (2 * Math.PI * pitch) / SAMPLE_RATE;
    const tone = Math.sin(phase) + Math.sin(2 * phase) / 2 + Math.sin(4 * phase) / 4;
    return 0.2 * loudnessAt(second) * tone;
  });
}

/** A voice note that murmurs in the rhythm of speech, as AAC in MP4. */
export async function humVoiceNote(durationSec) {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: "aac", bitrate: 32_000 });
  output.addAudioTrack(source);
  await output.start();
  const sample = new AudioSample({
    data: hum(durationSec),
    format: "f32",
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();

  const bars = LIMITS.waveformBars;
  const waveform = Array.from({ length: bars }, (_, bar) =>
    Math.round(100 * loudnessAt(((bar + 0.5) * durationSec) / bars)),
  );
  return { kind: "voice", bytes: Buffer.from(output.target.buffer), durationSec, waveform };
}
