import { fileTypeFromBuffer } from "file-type";

// By the extension that file-type finds. It cannot tell audio from video in MP4 and WebM.
const MIME_TYPES = {
  photo: { jpg: "image/jpeg" },
  signature: { png: "image/png" },
  voice: { m4a: "audio/mp4", mp4: "audio/mp4", aac: "audio/aac", webm: "audio/webm" },
};

/** The type that the bytes really have, or undefined if a file of that kind may not have it. */
export const mimeTypeOf = async (kind, bytes) =>
  MIME_TYPES[kind][(await fileTypeFromBuffer(bytes))?.ext];
