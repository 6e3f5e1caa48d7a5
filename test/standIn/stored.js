// A report as the stand-in keeps and shows it.
import { Refusal } from "@oranota/domain";

export const fileKey = (reportId, id) => `${reportId}/${id}`;

export function existingReport({ reports }, id) {
  const report = reports.get(id);
  if (!report || report.deleted) throw new Refusal("NOT_FOUND");
  return report;
}

export function presentFile({ files }, report, listed) {
  const { bytes, uploadState, mimeType } = files.get(fileKey(report.id, listed.id));
  const remoteUrl =
    uploadState === "uploaded" ? `/reports/${report.id}/attachments/${listed.id}/file` : null;
  return {
    ...listed,
    reportId: report.id,
    uploadState,
    mimeType,
    receivedBytes: bytes.length,
    remoteUrl,
  };
}

export function presentReport(state, report) {
  if (report.deleted) return report;
  const attachments = report.attachments.map((listed) => presentFile(state, report, listed));
  // No mail leaves the stand-in. It counts as sent when the real server would send it.
  const isWaiting = attachments.some(
    ({ kind, uploadState }) => kind !== "voice" && uploadState === "pending",
  );
  const emails = report.emails.map((mail) => ({ ...mail, state: isWaiting ? "queued" : "sent" }));
  return { ...report, attachments, emails };
}
