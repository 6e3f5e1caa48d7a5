// mediabunny is large, so only import this file on demand.
import { LIMITS } from "@oranota/domain";
import {
  ADTS,
  AudioSampleSink,
  AudioSampleSource,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  Quality,
  WEBM,
} from "mediabunny";
import { VOICE_FORMAT } from "./format.js";

const PIECES_PER_TURN = 500;

const letTheScreenRespond = () => new Promise((resolve) => setTimeout(resolve));

/** AAC only changes its wrapping. */
const copying = (decoderConfig) => {
  const source = new EncodedAudioPacketSource("aac");
  return {
    source,
    piecesOf: (track) => new EncodedPacketSink(track).packets(),
    add: (packet, timestamp) => source.add(packet.clone({ timestamp }), { decoderConfig }),
  };
};

const encoding = ({ sampleRate }) => {
  const source = new AudioSampleSource({
    codec: "aac",
    quality: new Quality({ bitrate: VOICE_FORMAT.bitRate }),
    transform: { numberOfChannels: VOICE_FORMAT.numberOfChannels, sampleRate },
  });
  return {
    source,
    async *piecesOf(track) {
      for await (const sample of new AudioSampleSink(track).samples()) {
        try {
          yield sample;
        } finally {
          sample.close();
        }
      }
    },
    add(sample, timestamp) {
      sample.setTimestamp(timestamp);
      return source.add(sample);
    },
  };
};

async function methodFor(tracks) {
  const configs = await Promise.all(tracks.map((track) => track.getDecoderConfig()));
  const kinds = new Set(
    configs.map(({ codec, sampleRate, numberOfChannels }) =>
      [codec, sampleRate, numberOfChannels].join(),
    ),
  );
  return (kinds.size === 1 && configs[0].codec.startsWith("mp4a") ? copying : encoding)(configs[0]);
}

async function pour(tracks, { piecesOf, add }) {
  let seconds = 0;
  let count = 0;
  for (const track of tracks) {
    for await (const piece of piecesOf(track)) {
      if (seconds + piece.duration > LIMITS.voiceSeconds) return seconds;
      await add(piece, seconds);
      seconds += piece.duration;
      if (++count % PIECES_PER_TURN === 0) await letTheScreenRespond();
    }
  }
  return seconds;
}

/** Joins recordings, which may be cut off anywhere, into one .m4a. Gives its `bytes` and `seconds`. */
export async function toM4a(recordings) {
  const inputs = recordings.map(
    (bytes) => new Input({ source: new BufferSource(bytes), formats: [MP4, WEBM, ADTS] }),
  );
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: "in-memory" }),
    target: new BufferTarget(),
  });
  try {
    const tracks = await Promise.all(inputs.map((input) => input.getPrimaryAudioTrack()));
    const method = await methodFor(tracks);
    output.addAudioTrack(method.source);
    await output.start();
    const seconds = await pour(tracks, method);
    await output.finalize();
    return { bytes: new Uint8Array(output.target.buffer), seconds };
  } catch (error) {
    await output.cancel();
    throw error;
  } finally {
    inputs.forEach((input) => input.dispose());
  }
}
