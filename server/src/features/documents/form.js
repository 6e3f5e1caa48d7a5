import { documentSchema, idField, LIMITS, Refusal, requiredLine } from "@oranota/domain";
import { z } from "zod";
import { checked } from "../../plugins/refusals.js";

const limits = { fileSize: LIMITS.documentBytes, files: 1, fields: 10, fieldSize: 1000 };
const LARGEST_FORM_BYTES = LIMITS.documentBytes + 20_000;

const documentForm = documentSchema.extend({
  id: idField,
  fileName: requiredLine(255),
  mimeType: z
    .string()
    .regex(/^[a-z]{1,20}\/[\w.+-]{1,100}$/)
    .catch("application/octet-stream"),
  bytes: z.instanceof(Buffer).refine(({ length }) => length > 0, "REQUIRED"),
});

async function fieldsOf(request) {
  const fields = new Map();
  let file;
  for await (const part of request.parts({ limits })) {
    if (part.type === "field") fields.set(part.fieldname, part.value);
    else file = { fileName: part.filename, mimeType: part.mimetype, bytes: await part.toBuffer() };
  }
  return { id: fields.get("id"), title: fields.get("title"), ...file };
}

/** Reads an uploaded document whole, so that one which breaks off leaves nothing behind. */
export async function documentOf(request) {
  if (request.headers["content-length"] > LARGEST_FORM_BYTES) throw new Refusal("FILE_TOO_LARGE");
  const fields = await fieldsOf(request).catch((cause) => {
    const code = cause.code === "FST_REQ_FILE_TOO_LARGE" ? "FILE_TOO_LARGE" : "INVALID_INPUT";
    throw new Refusal(code, undefined, { cause });
  });
  return checked(documentForm, fields);
}
