import { withoutLostFiles } from "../attachments/losses.js";
import { presentAttachment } from "../attachments/present.js";

/** A row of REPORT_COLUMNS as the API shows it, after checking its files against the disk. */
export async function presentReport(services, stored) {
  if (stored.status === "deleted") {
    return { id: stored.id, deleted: true, history: stored.history, stamp: stored.stamp };
  }
  const row = await withoutLostFiles(services, stored);
  const { position: _position, files: _files, isNew: _isNew, content, names, ...columns } = row;
  return {
    ...columns,
    ...content,
    ...names,
    version: row.history.length,
    attachments: await Promise.all(
      content.attachments.map(({ id }) => presentAttachment(services, row, id)),
    ),
  };
}
