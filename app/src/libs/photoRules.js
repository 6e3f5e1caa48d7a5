import { LIMITS, Refusal } from "@oranota/domain";

const QUALITIES = [0.8, 0.65, 0.5, 0.3];

/** The size to store a picture in: its own, unless its long edge is over the limit. */
export function storedSize({ width, height }, edge = LIMITS.photoEdge) {
  const scale = Math.min(1, edge / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The best JPEG from `encode(quality)` that is within the limit. */
export async function smallEnough(encode) {
  for (const quality of QUALITIES) {
    const bytes = await encode(quality);
    if (bytes.length <= LIMITS.photoBytes) return bytes;
  }
  throw new Refusal("FILE_TOO_LARGE");
}

export function refuseAsNoImage(cause) {
  throw new Refusal("WRONG_FILE_TYPE", undefined, { cause });
}
