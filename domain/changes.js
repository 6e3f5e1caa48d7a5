// Every way in which a worker changes a report. Each gives the new report or throws a Refusal.
import { Refusal } from "./errors.js";
import {
  exceededLimits,
  hasRoomForVoiceNote,
  isBlankRow,
  isHandedIn,
  materialsOf,
  missingForSignature,
  missingForSubmission,
  wordingOf,
} from "./report.js";
import { settleEntry } from "./time.js";

export function assertNotHandedIn({ status }) {
  if (status === "reviewed") throw new Refusal("REPORT_REVIEWED");
  if (status === "submitted") throw new Refusal("REPORT_SUBMITTED");
}

function assertDraft(report) {
  assertNotHandedIn(report);
  if (report.status === "signed") throw new Refusal("REPORT_SIGNED");
}

function assertNothingMissing(missing) {
  if (missing.length > 0) throw new Refusal("REPORT_INCOMPLETE", { missing });
}

/** What device and server both ask of a report: the limits always, every rule once it is submitted. */
export function assertAcceptable(report) {
  const [exceeded] = exceededLimits(report);
  if (exceeded) throw new Refusal(exceeded);
  if (!isHandedIn(report)) return;
  assertNothingMissing(missingForSubmission(report));
  assertNothingMissing(report.entries.some(isBlankRow) ? ["ENTRIES_INVALID"] : []);
  assertNothingMissing(report.materials.some(isBlankRow) ? ["MATERIALS_INVALID"] : []);
}

/** Replaces fields of a draft. */
export function edit(report, fields) {
  assertDraft(report);
  const edited = { ...report, ...fields };
  assertAcceptable(edited);
  // An untouched entry keeps the clock shift of the zone that it was written in.
  const isSettled = (entry) => edited.date === report.date && report.entries.includes(entry);
  const entries = edited.entries.map((entry) =>
    isSettled(entry) ? entry : settleEntry(edited.date, entry),
  );
  return { ...edited, entries };
}

export const attach = (report, attachment) =>
  edit(report, { attachments: [...report.attachments, attachment] });

export function assertRoomForVoiceNote(report) {
  assertDraft(report);
  if (!hasRoomForVoiceNote(report)) throw new Refusal("TOO_MANY_VOICE_NOTES");
}

export const detach = (report, attachmentId) =>
  edit(report, { attachments: report.attachments.filter(({ id }) => id !== attachmentId) });

/** Signs what the customer was `shown` and nothing else, so blank rows and hidden material lines go. */
export function sign(report, { id, signerName, signedAt, attachment, shown = report }) {
  const withImage = attach(report, attachment);
  if (wordingOf(shown) !== wordingOf(report)) throw new Refusal("REPORT_CHANGED");
  assertNothingMissing(missingForSignature(report));
  assertNothingMissing(signerName.trim() ? [] : ["SIGNER_MISSING"]);
  return {
    ...withImage,
    status: "signed",
    entries: report.entries.filter((entry) => !isBlankRow(entry)),
    materials: materialsOf(report).filter((line) => !isBlankRow(line)),
    signature: { id, signerName: signerName.trim(), signedAt, attachmentId: attachment.id },
  };
}

/** The same content as an unsigned draft, whatever its status. */
export const asDraft = (report) => ({
  ...report,
  status: "draft",
  submittedAt: null,
  signature: null,
  attachments: report.attachments.filter(({ kind }) => kind !== "signature"),
});

export function unsign(report) {
  assertNotHandedIn(report);
  return asDraft(report);
}

/** Submitting twice is submitting once. */
export function submit(report, now) {
  if (isHandedIn(report)) return report;
  const submitted = { ...report, status: "submitted", submittedAt: new Date(now).toISOString() };
  assertAcceptable(submitted);
  return submitted;
}
