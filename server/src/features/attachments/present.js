import { Refusal } from "@oranota/domain";

/** A file's key in the media store. Its id is only unique within its report. */
export const attachmentKey = (reportId, id) => `${reportId}_${id}`;

/** A file that the report's row lists, as the API shows it. */
export async function presentAttachment({ media }, row, id) {
  const listed = row.content?.attachments.find((attachment) => attachment.id === id);
  if (!listed) throw new Refusal("NOT_FOUND");
  const { uploadState, mimeType } = row.files.find((file) => file.id === id);
  const isUploaded = uploadState === "uploaded";
  // No byte can have come ahead of its report, so for a new one the disk need not be asked.
  const partialSize = () => (row.isNew ? 0 : media.partialSize(attachmentKey(row.id, id)));
  return {
    ...listed,
    reportId: row.id,
    uploadState,
    mimeType,
    receivedBytes: isUploaded ? listed.sizeBytes : await partialSize(),
    remoteUrl: isUploaded ? `/reports/${row.id}/attachments/${id}/file` : null,
  };
}
