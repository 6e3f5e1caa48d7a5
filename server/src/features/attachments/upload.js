import { subtle } from "node:crypto";
import { Refusal } from "@oranota/domain";
import { amendReport } from "../reports/amend.js";
import { findReport } from "../reports/queries.js";
import { mimeTypeOf } from "./fileTypes.js";
import { attachmentKey } from "./present.js";
import { setUploadState } from "./queries.js";

async function* upTo(maxBytes, chunks) {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new Refusal("FILE_TOO_LARGE");
    yield chunk;
  }
}

const sha256 = async (bytes) => Buffer.from(await subtle.digest("SHA-256", bytes)).toString("hex");

/**
 * The checked bytes are saved as a new file, not renamed: a stale request may still hold the
 * unfinished one open and write to it.
 */
async function finish(services, row, file, bytes) {
  const { media, clock } = services;
  const key = attachmentKey(row.id, file.id);
  const isIntact = (await sha256(bytes)) === file.sha256;
  const mimeType = isIntact && (await mimeTypeOf(file.kind, bytes));
  if (!mimeType) {
    await media.removePartial(key);
    throw new Refusal(isIntact ? "WRONG_FILE_TYPE" : "CHECKSUM_MISMATCH");
  }
  await media.save(key, bytes);
  const change = { from: ["pending", "failed"], to: "uploaded", mimeType, uploadedAt: clock.now() };
  const amended = await amendReport(services, row, (db) =>
    setUploadState(db, row.id, file.id, change),
  );
  await media.removePartial(key);
  return amended;
}

/** Takes a file's bytes from `offset` on, and gives its report's row as it is afterwards. */
export async function receiveSlice(services, row, file, offset, chunks) {
  const { media, pool } = services;
  const key = attachmentKey(row.id, file.id);
  if (!(await media.writePartial(key, offset, upTo(file.sizeBytes - offset, chunks)))) {
    throw new Refusal("OFFSET_AHEAD", { receivedBytes: await media.partialSize(key) });
  }
  const held = await media.partialSize(key);
  if (held > offset && held < file.sizeBytes) return row;
  const bytes = await media.readPartial(key);
  // With fewer bytes than that, another request has finished or discarded the file meanwhile.
  return bytes.length < file.sizeBytes
    ? findReport(pool, row.id)
    : finish(services, row, file, bytes);
}

export const giveUp = (services, row, id) =>
  amendReport(services, row, (db) =>
    setUploadState(db, row.id, id, { from: ["pending"], to: "failed" }),
  );
