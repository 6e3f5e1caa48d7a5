import { attachmentsOfKind, LIMITS, Refusal } from "@oranota/domain";

/**
 * Stores picked `sources` in a report, one at a time since each is decoded at full size. Gives those
 * that were left out, as `{ name, error }`.
 */
export default async function addPhotos({ reports, camera }, reportId, sources) {
  const report = await reports.get(reportId);
  if (!report) throw new Refusal("NOT_FOUND");
  let room = LIMITS.photos - attachmentsOfKind(report, "photo").length;
  const leftOut = [];
  for (const source of sources) {
    try {
      if (room === 0) throw new Refusal("TOO_MANY_PHOTOS");
      const bytes = await camera.jpegOf(source);
      await reports.addFile(reportId, { kind: "photo", bytes, mimeType: "image/jpeg" });
      room -= 1;
    } catch (error) {
      leftOut.push({ name: source.name, error });
    }
  }
  return leftOut;
}
