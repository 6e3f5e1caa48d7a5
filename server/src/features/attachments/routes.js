import { finished } from "node:stream/promises";
import { idField, LIMITS, Refusal } from "@oranota/domain";
import { z } from "zod";
import { idParams } from "../../libs/params.js";
import { checked } from "../../plugins/refusals.js";
import { ownReport, readableReport } from "../reports/access.js";
import { withoutLostFiles } from "./losses.js";
import { attachmentKey, presentAttachment } from "./present.js";
import { giveUp, receiveSlice } from "./upload.js";

const sliceFields = z.object({
  id: idField,
  offset: z
    .string()
    .regex(/^\d{1,9}$/)
    .default("0")
    .transform(Number),
});

// One byte more than any file may have, so that a body that is cut off here is refused as too large.
const limits = { fileSize: LIMITS.voiceBytes + 1, files: 1, fields: 10, fieldSize: 200 };

function refuseForm(cause) {
  throw new Refusal("INVALID_INPUT", undefined, { cause });
}

async function* chunksOf(stream) {
  try {
    yield* stream;
  } catch (cause) {
    refuseForm(cause);
  }
}

async function sliceOf(request) {
  const part = await request.file({ limits }).catch(refuseForm);
  const { id, offset } = part?.fields ?? {};
  return { ...checked(sliceFields, { id: id?.value, offset: offset?.value }), stream: part.file };
}

export default async function attachmentRoutes(app, services) {
  const { pool, media } = services;
  const oneFile = { schema: { params: idParams.extend({ fileId: idField }) } };

  async function findFile(findReport, { user, params }, id = params.fileId) {
    const row = await withoutLostFiles(services, await findReport(pool, user, params.id));
    return { row, file: await presentAttachment(services, row, id) };
  }

  const answer = async (row, id) => ({
    ...(await presentAttachment(services, row, id)),
    stamp: row.stamp,
  });

  app.post("/reports/:id/attachments", { schema: { params: idParams } }, async (request) => {
    const { id, offset, stream } = await sliceOf(request);
    const { row, file } = await findFile(ownReport, request, id);
    if (file.uploadState !== "uploaded")
      return answer(await receiveSlice(services, row, file, offset, chunksOf(stream)), id);
    await finished(stream.resume()).catch(refuseForm);
    return answer(row, id);
  });

  app.get("/reports/:id/attachments/:fileId", oneFile, async (request) => {
    const { row, file } = await findFile(readableReport, request);
    return { ...file, stamp: row.stamp };
  });

  app.post("/reports/:id/attachments/:fileId/give-up", oneFile, async (request) => {
    const { row, file } = await findFile(ownReport, request);
    return answer(await giveUp(services, row, file.id), file.id);
  });

  app.get(
    "/reports/:id/attachments/:fileId/file",
    { ...oneFile, compress: false },
    async (request, reply) => {
      const { row, file } = await findFile(readableReport, request);
      if (!file.remoteUrl) throw new Refusal("NOT_FOUND");
      const { root, name } = media.locate(attachmentKey(row.id, file.id));
      return reply.type(file.mimeType).sendFile(name, root, { contentType: false });
    },
  );
}
