import { fileTypeFromBuffer } from "file-type";
import { ADTS, BufferSource, Input, MP4, WEBM } from "mediabunny";

// By the extension that file-type finds.
const MIME_TYPES = {
  photo: { jpg: "image/jpeg" },
  signature: { png: "image/png" },
  voice: { m4a: "audio/mp4", mp4: "audio/mp4", aac: "audio/aac", webm: "audio/webm" },
};

/** The first bytes of MP4 and WebM are the same for a film. */
async function holdsOnlySound(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, WEBM, ADTS] });
  const tracks = await input.getTracks().catch(() => []);
  return tracks.length > 0 && tracks.every((track) => track.isAudioTrack());
}

/** The type that the bytes really have, or undefined if a file of that kind may not have it. */
export async function mimeTypeOf(kind, bytes) {
  const mimeType = MIME_TYPES[kind][(await fileTypeFromBuffer(bytes))?.ext];
  return mimeType && (kind !== "voice" || (await holdsOnlySound(bytes))) ? mimeType : undefined;
}
