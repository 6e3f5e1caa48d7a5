import { Refusal } from "@oranota/domain";

/** A file's key in the media store. Its id is only unique within its report. */
export const attachmentKey = (reportId, id) => `${reportId}_${id}`;

/** A file that the report's row lists, as the API shows it. */
export async function presentAttachment({ media }, row, id) {
  const listed = row.content?.attachments.find((attachment) => attachment.id === id);
  if (!listed) throw new Refusal("NOT_FOUND");
  const { uploadState, mimeType } = row.files.find((file) => file.id === id);
  const isUploaded = uploadState === "uploaded";
  return {
    ...listed,
    reportId: row.id,
    uploadState,
    mimeType,
    receivedBytes: isUploaded
      ? listed.sizeBytes
      : await media.partialSize(attachmentKey(row.id, id)),
    remoteUrl: isUploaded ? `/reports/${row.id}/attachments/${id}/file` : null,
  };
}
