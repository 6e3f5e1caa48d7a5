// A file is in the folder before a row names it, and leaves only after the last such row has gone.
import { onStorage } from "./database.js";
import { withoutPartNumber } from "./takes.js";

// A phone's player and viewer go by the extension.
const EXTENSIONS = {
  "image/jpeg": ".jpg",
  "image/png": ".png",
  "audio/mp4": ".m4a",
  "audio/aac": ".aac",
  "audio/webm": ".webm",
};

export const extensionOf = (mimeType) => EXTENSIONS[mimeType] ?? "";

const PATHS_IN_USE =
  "SELECT path FROM files WHERE path IS NOT NULL UNION ALL SELECT path FROM downloads";

export function createFolder({ db, files, crypto }) {
  /** Removes, after the commit, those of the rows' files that no row names any more. */
  async function release(tx, rows) {
    for (const { path } of rows) {
      if (!path || (await tx.first(`SELECT 1 FROM (${PATHS_IN_USE}) WHERE path = ?`, [path])))
        continue;
      tx.afterCommit(() => files.remove(path));
    }
  }

  return {
    release,

    /** Stores bytes, then runs `work(tx, path)` to name them in a row. Both last, or neither. */
    async store(bytes, mimeType, work) {
      const path = crypto.uuid() + extensionOf(mimeType);
      try {
        await onStorage(() => files.write(path, bytes));
        return await db.write(async (tx) => {
          const result = await work(tx, path);
          await release(tx, [{ path }]);
          return result;
        });
      } catch (error) {
        await Promise.allSettled([files.remove(path)]);
        throw error;
      }
    },

    /** Removes what a kill left behind. Only for the start, when nothing is being stored. */
    async sweep() {
      const named = await db.all(`${PATHS_IN_USE} UNION ALL SELECT name FROM segments`);
      const inUse = new Set(named.map(({ path }) => path));
      const strays = (await files.list()).filter((path) => !inUse.has(withoutPartNumber(path)));
      await Promise.all(strays.map((path) => files.remove(path)));
    },
  };
}
