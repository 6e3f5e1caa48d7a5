/** What every voice note is, as AAC in an .m4a file. */
export const VOICE_FORMAT = { numberOfChannels: 1, bitRate: 32_000 };

const hasAt = (bytes, offset, text) =>
  [...text].every((letter, index) => bytes[offset + index] === letter.charCodeAt(0));

/** The type of what a recorder wrote, which need not be what it was asked for. */
export function recordedType(bytes) {
  if (hasAt(bytes, 4, "ftyp")) return "audio/mp4";
  return hasAt(bytes, 0, "\x1a\x45\xdf\xa3") ? "audio/webm" : "audio/aac";
}

// Headers, and less than a tenth of a second.
const EMPTY_BYTES = 300;

/** An MP4 whose recorder was killed has no index, and nothing can play it. */
export const holdsSound = (bytes) =>
  bytes.length > EMPTY_BYTES &&
  (recordedType(bytes) !== "audio/mp4" ||
    bytes.some((byte, offset) => byte === 0x6d && hasAt(bytes, offset, "moov")));
