// What a report is made of, and what it needs.
import { LIMITS } from "./limits.js";
import { dateField } from "./schemas/fields.js";
import { entryMinutes, entryProblems } from "./time.js";
import { hasOverlongText, typingProblem } from "./typing.js";

export const REPORT_TYPES = ["worktime", "assembly"];

export const blankReport = ({ date, projectId = null, type = "worktime" }) => ({
  projectId,
  type,
  date,
  description: "",
  status: "draft",
  submittedAt: null,
  entries: [],
  materials: [],
  attachments: [],
  signature: null,
});

export const blankEntry = (id) => ({
  id,
  start: null,
  end: null,
  breakMinutes: null,
  activity: "",
  crossesMidnight: false,
  clockShiftMinutes: 0,
});

export const blankMaterial = (id) => ({ id, description: "", quantity: null, unit: "" });

/** Submitted or reviewed: in the office's hands, and read-only for the worker. */
export const isHandedIn = ({ status }) => status === "submitted" || status === "reviewed";

/** Like 270304-7F3A2C. It needs no server, so it exists offline. */
export const referenceOf = ({ id, date }) =>
  `${date.slice(2).replaceAll("-", "")}-${id.slice(0, 6).toUpperCase()}`;

export const attachmentsOfKind = ({ attachments }, kind) =>
  attachments.filter((attachment) => attachment.kind === kind);

/** The code of why an attachment can be had neither from this device nor from the server, or null. */
export function absenceOf({ localPath, uploadState }) {
  if (localPath || uploadState === "uploaded") return null;
  return uploadState === "failed" ? "FILE_MISSING" : "FILE_NOT_ARRIVED";
}

/** Whether one more recording may begin, beside the `takes` that are not yet attached. */
export const hasRoomForVoiceNote = (report) =>
  attachmentsOfKind(report, "voice").length + report.takes.length < LIMITS.voiceNotes;

/** A draft keeps its material lines when its type changes, but only an assembly report shows them. */
export const materialsOf = (report) => (report.type === "assembly" ? report.materials : []);

/** Whether nothing was typed into an entry or a material line. */
export const isBlankRow = ({ id: _id, typed = {}, ...fields }) =>
  [...Object.values(fields), ...Object.values(typed)].every((value) => !String(value || "").trim());

/** What is wrong with a material line, as [{ field, code }]. */
export function materialProblems(line) {
  const amount =
    line.quantity === null ? "REQUIRED" : Number(line.quantity) === 0 && "QUANTITY_ZERO";
  return [
    { field: "description", code: !line.description.trim() && "REQUIRED" },
    { field: "quantity", code: typingProblem(line, "quantity") ?? amount },
  ].filter(({ code }) => code);
}

const codesThatApply = (conditions) => Object.keys(conditions).filter((code) => conditions[code]);

const hasFaultyRow = (rows, problemsOf) =>
  rows.some((row) => !isBlankRow(row) && problemsOf(row).length > 0);

/** The codes of all that stands in the way of a signature. */
export const missingForSignature = (report) =>
  codesThatApply({
    ENTRIES_INVALID: hasFaultyRow(report.entries, entryProblems),
    MATERIALS_INVALID: hasFaultyRow(materialsOf(report), materialProblems),
    TEXT_TOO_LONG: [report, ...report.entries, ...materialsOf(report)].some(hasOverlongText),
  });

/** All that a signature vouches for, as a text to compare. */
export const wordingOf = (report) =>
  JSON.stringify([
    [report.projectId, report.type, report.date, report.description],
    report.entries.map((entry) => [entry.start, entry.end, entryMinutes(entry), entry.activity]),
    materialsOf(report).map((line) => [line.description, line.quantity, line.unit]),
    attachmentsOfKind(report, "photo").map(({ id }) => id),
  ]);

/** The codes of all that stands in the way of "Save draft". */
export const missingForDraft = (report) =>
  codesThatApply({
    PROJECT_MISSING: !report.projectId,
    DATE_MISSING: !report.date,
    DATE_INVALID: report.date && !dateField.safeParse(report.date).success,
  });

/** The codes of all that stands in the way of a submission. */
export const missingForSubmission = (report) => [
  ...missingForDraft(report),
  ...missingForSignature(report),
  ...codesThatApply({
    ENTRY_MISSING: report.entries.every(isBlankRow),
    WORK_MISSING:
      report.type === "assembly" &&
      report.materials.every(isBlankRow) &&
      !report.description.trim(),
    SIGNATURE_MISSING: !report.signature,
  }),
];

const MAX_BYTES = {
  photo: LIMITS.photoBytes,
  signature: LIMITS.signatureBytes,
  voice: LIMITS.voiceBytes,
};

/** The codes of the limits that a report's files exceed. */
export const exceededLimits = (report) =>
  codesThatApply({
    TOO_MANY_PHOTOS: attachmentsOfKind(report, "photo").length > LIMITS.photos,
    TOO_MANY_VOICE_NOTES: attachmentsOfKind(report, "voice").length > LIMITS.voiceNotes,
    VOICE_NOTE_TOO_LONG: report.attachments.some(
      ({ durationSec }) => durationSec > LIMITS.voiceSecondsAccepted,
    ),
    FILE_TOO_LARGE: report.attachments.some(({ kind, sizeBytes }) => sizeBytes > MAX_BYTES[kind]),
  });
