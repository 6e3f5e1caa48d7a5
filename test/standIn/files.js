import { Refusal } from "@oranota/domain";
import { mimeTypeOf } from "@oranota/server/src/features/attachments/fileTypes.js";
import { sha256 } from "../support/samples.js";
import { existingReport, fileKey, presentFile } from "./stored.js";

export default async function fileRoutes(app, state) {
  const { reports, files } = state;
  const announceChange = (reportId) => reports.put(reports.get(reportId));

  function find(reportId, id) {
    const listed = existingReport(state, reportId).attachments.find((each) => each.id === id);
    if (!listed) throw new Refusal("NOT_FOUND");
    return { listed, file: files.get(fileKey(reportId, id)) };
  }

  function answer(reportId, id) {
    const { listed } = find(reportId, id);
    const report = reports.get(reportId);
    return { ...presentFile(state, report, listed), stamp: report.stamp };
  }

  async function finish(file) {
    const isIntact = sha256(file.bytes) === file.sha256;
    const mimeType = isIntact && (await mimeTypeOf(file.kind, file.bytes));
    Object.assign(
      file,
      mimeType ? { uploadState: "uploaded", mimeType } : { bytes: Buffer.alloc(0) },
    );
    if (!mimeType) throw new Refusal(isIntact ? "WRONG_FILE_TYPE" : "CHECKSUM_MISMATCH");
  }

  app.post("/reports/:id/attachments", async (request) => {
    const part = await request.file();
    const slice = await part.toBuffer();
    const offset = Number(part.fields.offset?.value ?? 0);
    const { file } = find(request.params.id, part.fields.id?.value);
    if (file.uploadState !== "uploaded") {
      const end = offset + slice.length;
      if (offset > file.bytes.length)
        throw new Refusal("OFFSET_AHEAD", { receivedBytes: file.bytes.length });
      if (end > file.sizeBytes) throw new Refusal("FILE_TOO_LARGE");
      file.bytes = Buffer.concat([file.bytes.subarray(0, offset), slice, file.bytes.subarray(end)]);
      if (file.bytes.length === file.sizeBytes) {
        await finish(file);
        announceChange(request.params.id);
      }
    }
    return answer(request.params.id, file.id);
  });

  const oneFile = "/reports/:id/attachments/:fileId";

  app.get(oneFile, ({ params }) => answer(params.id, params.fileId));

  app.post(`${oneFile}/give-up`, ({ params }) => {
    const { file } = find(params.id, params.fileId);
    if (file.uploadState === "pending") {
      file.uploadState = "failed";
      announceChange(params.id);
    }
    return answer(params.id, params.fileId);
  });

  app.get(`${oneFile}/file`, async ({ params }, reply) => {
    const { file } = find(params.id, params.fileId);
    if (file.uploadState !== "uploaded") throw new Refusal("NOT_FOUND");
    return reply.type(file.mimeType).send(file.bytes);
  });
}
