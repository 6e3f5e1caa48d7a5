// A file that the disk lacks, as after a restore of an older media folder, counts as not received.
// Saying so in the worker's feed makes a device that still holds the file send it again.
import { TRANSFER } from "@oranota/domain";
import { amendReport } from "../reports/amend.js";
import { attachmentKey } from "./present.js";
import { listUploadedSince, setUploadState } from "./queries.js";

const isLost = async (media, { reportId, id, sizeBytes }) =>
  (await media.size(attachmentKey(reportId, id))) !== sizeBytes;

/** Marks those of the files that are lost. Gives the row of the last report that this changed. */
async function markLost(services, userId, files) {
  const lost = await Promise.all(files.map((file) => isLost(services.media, file)));
  let row = null;
  for (const file of files.filter((_, index) => lost[index])) {
    row = await amendReport(
      services,
      { id: file.reportId, userId },
      // It may have arrived again while this waited for the feed.
      async (db) =>
        (await isLost(services.media, file)) &&
        setUploadState(db, file.reportId, file.id, { from: ["uploaded"], to: "pending" }),
    );
  }
  return row;
}

export async function withoutLostFiles(services, row) {
  const uploaded = row.files
    .filter(({ uploadState }) => uploadState === "uploaded")
    .map((file) => ({ ...file, reportId: row.id }));
  const amended = await markLost(services, row.userId, uploaded);
  return amended?.content ? amended : row;
}

/** Checks all the files that a device which last heard news at `lastNews` may still hold. */
export async function noticeLostFiles(services, userId, lastNews) {
  const since = new Date(lastNews - TRANSFER.keepMediaMs);
  await markLost(services, userId, await listUploadedSince(services.pool, userId, since));
}
