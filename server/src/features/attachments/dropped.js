import { writeToFeed } from "../../libs/feed.js";
import { attachmentKey } from "./present.js";
import { deleteIfDroppedBefore, listDroppedBefore } from "./queries.js";

/** Removes the files that no version of their report has listed since `time`. */
export async function removeDroppedFiles({ pool, media }, time) {
  for (const { userId, reportId, id } of await listDroppedBefore(pool, time)) {
    // In the worker's turn, as one of their devices may be listing the file again just now.
    await writeToFeed(pool, userId, async (db) => {
      if (await deleteIfDroppedBefore(db, reportId, id, time))
        await media.remove(attachmentKey(reportId, id));
    });
  }
}
