import { Readable } from "node:stream";
import sharp from "sharp";
import { attachmentKey } from "../attachments/present.js";

// With text and fonts this stays under 7 MB, which is under 10 MB once it is encoded for a mail.
const BUDGET_BYTES = 6_400_000;
const LONG_EDGE = 1200;
// Node has four threads for such work, and uploads need them too.
const AT_A_TIME = 3;

// No picture is read twice, so the cache would only hold memory.
sharp.cache(false);

/** The files that a report's PDF shows. */
export const printedFiles = ({ attachments }) => attachments.filter(({ kind }) => kind !== "voice");

async function shrink(bytes, edge, maxBytes) {
  const { data, info } = await sharp(bytes, { autoOrient: true, limitInputPixels: 50e6 })
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true, kernel: "linear" })
    .flatten({ background: "white" })
    .jpeg({ quality: 75, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  if (data.length <= maxBytes) return { jpeg: data, width, height };
  const scale = 0.95 * Math.sqrt(maxBytes / data.length);
  return shrink(data, Math.floor(Math.max(width, height) * scale), maxBytes);
}

/** By each file's id: `{ jpeg, width, height }`, or the key of a text that says why not: `{ lack }`. */
export async function loadPictures(media, report) {
  const files = printedFiles(report);

  async function load({ id, uploadState }) {
    if (uploadState === "pending") return { lack: "errors.FILE_NOT_ARRIVED" };
    if (uploadState === "failed") return { lack: "errors.FILE_MISSING" };
    const bytes = await media.read(attachmentKey(report.id, id));
    return shrink(bytes, LONG_EDGE, BUDGET_BYTES / files.length).catch(() => ({
      lack: "print.unreadable",
    }));
  }

  const pictures = await Readable.from(files).map(load, { concurrency: AT_A_TIME }).toArray();
  return new Map(files.map(({ id }, index) => [id, pictures[index]]));
}
