import { z } from "zod";
import { LIMITS } from "../limits.js";
import { attachmentsOfKind, REPORT_TYPES } from "../report.js";
import { QUANTITY } from "../typing.js";
import { dateField, idField, instantField, orElse, requiredLine, textField } from "./fields.js";

const timeOfDay = orElse(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/), null);

const rows = (row, max) =>
  z
    .array(row)
    .max(max)
    .refine((list) => new Set(list.map(({ id }) => id)).size === list.length, "An id occurs twice")
    .default([]);

const entry = z.object({
  id: idField,
  start: timeOfDay,
  end: timeOfDay,
  breakMinutes: orElse(z.int().min(0).max(LIMITS.breakMinutes), null),
  activity: orElse(textField(LIMITS.activity), ""),
  crossesMidnight: orElse(z.boolean(), false),
  clockShiftMinutes: orElse(z.int().min(-60).max(60), 0),
});

const material = z.object({
  id: idField,
  description: orElse(textField(LIMITS.materialDescription), ""),
  quantity: orElse(z.string().regex(QUANTITY), null),
  unit: orElse(textField(LIMITS.unit), ""),
});

const attachment = z
  .object({
    id: idField,
    kind: z.enum(["signature", "photo", "voice"]),
    sizeBytes: z.int().positive(),
    sha256: z.hash("sha256").toLowerCase(),
    durationSec: orElse(z.number().min(0), undefined),
    waveform: orElse(z.array(z.int().min(0).max(100)).max(LIMITS.waveformBars), undefined),
  })
  .refine(
    ({ kind, durationSec }) => kind !== "voice" || durationSec !== undefined,
    "A voice note needs durationSec",
  );

const signature = z.object({
  id: idField,
  signerName: requiredLine(LIMITS.name),
  signedAt: instantField,
  attachmentId: idField,
});

export const historyField = z
  .array(z.string().regex(/^[\w-]{1,64}$/))
  .min(1)
  .max(LIMITS.history);

/** What a worker writes, checked for shape alone. Anything else in the input is dropped. */
export const reportContentSchema = z.object({
  projectId: idField,
  type: z.enum(REPORT_TYPES),
  date: dateField,
  description: orElse(textField(LIMITS.description), ""),
  status: z.enum(["draft", "signed", "submitted", "reviewed"]),
  submittedAt: orElse(instantField, null),
  entries: rows(entry, LIMITS.entries),
  materials: rows(material, LIMITS.materials),
  // Roomy, so that one file too many is refused under the name of its own limit.
  attachments: rows(attachment, 100),
  signature: orElse(signature, null),
});

function listsItsSignature(report) {
  const images = attachmentsOfKind(report, "signature");
  return (
    images.length <= 1 && (!report.signature || images[0]?.id === report.signature.attachmentId)
  );
}

/** The body of PUT /reports/:id. */
export const reportSchema = reportContentSchema
  .extend({
    status: z.enum(["draft", "signed", "submitted"]),
    version: z.int(),
    history: historyField,
  })
  .refine(({ version, history }) => version === history.length, {
    path: ["version"],
    error: "Must be the length of history",
  })
  .refine(({ status, signature }) => status !== "signed" || signature, {
    path: ["signature"],
    error: "SIGNATURE_MISSING",
  })
  .refine(listsItsSignature, {
    path: ["signature"],
    error: "Must name the report's one attachment of kind signature",
  });
