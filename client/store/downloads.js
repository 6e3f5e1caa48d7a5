import { holdFile } from "./reportRows.js";

/**
 * Keeps fetched files, each named by a `source`: `{ url }` with the `reportId` and `id` of an attachment,
 * or with the `projectId` of a document. An own report's file goes with that report, from where it can
 * repair a restored server.
 */
export const createDownloads = ({ db, folder }) => ({
  async pathOf({ url, reportId = null, id = null }) {
    const row = await db.first(
      `SELECT path FROM files WHERE report_id = ? AND id = ? AND path IS NOT NULL
       UNION ALL SELECT path FROM downloads WHERE url = ?`,
      [reportId, id, url],
    );
    return row?.path ?? null;
  },

  keep: ({ url, reportId = null, id = null, projectId = null }, { bytes, mimeType }) =>
    folder.store(bytes, mimeType, async (tx, path) => {
      const own = await tx.all("SELECT path FROM files WHERE report_id = ? AND id = ?", [
        reportId,
        id,
      ]);
      if (own.length > 0) {
        await holdFile(tx, reportId, id, path, mimeType);
        tx.announce("reports");
      } else {
        await tx.run("REPLACE INTO downloads (url, path, project_id) VALUES (?, ?, ?)", [
          url,
          path,
          projectId,
        ]);
      }
      if (projectId) tx.announce("projects");
      return path;
    }),
});
