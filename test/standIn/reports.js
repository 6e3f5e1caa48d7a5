import {
  assertAcceptable,
  historyField,
  idField,
  isHandedIn,
  mailSchema,
  outcomeOfWrite,
  Refusal,
  reportSchema,
  totalMinutes,
  TRANSFER,
} from "@oranota/domain";
import { idParams } from "@oranota/server/src/libs/params.js";
import { z } from "zod";
import { existingReport, fileKey, presentReport } from "./stored.js";

const taking = (body) => ({ schema: { params: idParams, body } });

export default async function reportRoutes(app, state) {
  const { user, projects, reports, files } = state;

  function announce(reportId, listed) {
    const key = fileKey(reportId, listed.id);
    const known = files.get(key);
    if (!known)
      files.set(key, { ...listed, bytes: Buffer.alloc(0), uploadState: "pending", mimeType: null });
    else if (["kind", "sizeBytes", "sha256"].some((field) => known[field] !== listed[field]))
      throw new Refusal("FILE_CHANGED");
  }

  function rowOf(id, body, stored) {
    assertAcceptable(body);
    const project = projects.get(body.projectId);
    if (!project) throw new Refusal("PROJECT_NOT_FOUND");
    body.attachments.forEach((listed) => announce(id, listed));
    return {
      ...body,
      orgId: user.orgId,
      userId: user.id,
      workerName: user.displayName,
      projectName: project.name,
      projectNumber: project.number,
      customerName: project.customerName,
      address: project.address,
      totalMinutes: totalMinutes(body.entries),
      createdAt: stored?.createdAt ?? new Date(),
      updatedAt: new Date(),
      receivedAt: isHandedIn(body) ? new Date() : null,
      emails: [],
    };
  }

  function write(id, body, reply) {
    const before = reports.get(id);
    const outcome = outcomeOfWrite(before, body);
    if (outcome === "store")
      reports.put({ id, ...(body.deleted ? body : rowOf(id, body, before)) });
    const stored = presentReport(state, reports.get(id));
    if (outcome !== "store" && outcome !== "repeat") throw new Refusal(outcome, { stored });
    return stored.deleted
      ? reply.code(204).header(TRANSFER.stampHeader, stored.stamp).send()
      : stored;
  }

  app.put("/reports/:id", taking(reportSchema), async ({ params, body }, reply) =>
    write(params.id, body, reply),
  );

  app.delete(
    "/reports/:id",
    taking(z.object({ history: historyField })),
    async ({ params, body }, reply) => write(params.id, { ...body, deleted: true }, reply),
  );

  app.get("/reports/:id", ({ params }) => presentReport(state, existingReport(state, params.id)));

  app.get("/reports", ({ query }) => {
    const { changed, ...page } = reports.since(query.since);
    return {
      ...page,
      reports: changed.filter((row) => !row.deleted).map((row) => presentReport(state, row)),
      deleted: changed.filter((row) => row.deleted),
      serverTime: new Date(),
    };
  });

  app.post(
    "/reports/:id/emails",
    taking(mailSchema.extend({ id: idField })),
    ({ params, body }) => {
      const report = existingReport(state, params.id);
      if (!isHandedIn(report)) throw new Refusal("REPORT_NOT_SUBMITTED");
      const isThisMail = ({ id }) => id === body.id;
      if (!report.emails.some(isThisMail)) {
        const unfailed = { errorCode: null, error: null, refusedRecipients: [] };
        const mail = { ...body, ...unfailed, reportId: report.id, createdAt: new Date() };
        reports.put({ ...report, emails: [...report.emails, mail] });
      }
      const { emails, stamp } = presentReport(state, reports.get(report.id));
      return { ...emails.find(isThisMail), stamp };
    },
  );
}
