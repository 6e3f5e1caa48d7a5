import { once } from "node:events";
import { Readable } from "node:stream";
import { languageField, translator } from "@oranota/domain";
import { z } from "zod";
import { idParams } from "../../libs/params.js";
import { filtered } from "../inbox/filter.js";
import { readableReport } from "../reports/access.js";
import { presentReport } from "../reports/present.js";
import { reportsCsv, timesCsv } from "./csv.js";
import { fileName } from "./fileName.js";
import { reportBatches } from "./queries.js";
import { reportPdf } from "./reportPdf.js";
import { timesheetPdf } from "./timesheet.js";

const TYPES = { csv: "text/csv; charset=utf-8", pdf: "application/pdf" };

const EXPORTS = [
  { path: "/admin/reports.csv", format: "csv", name: "common.tabs.Reports", write: reportsCsv },
  { path: "/admin/times.csv", format: "csv", name: "print.hours", write: timesCsv },
  { path: "/admin/times.pdf", format: "pdf", name: "print.timesheet", write: timesheetPdf },
];

const languageQuery = { language: languageField.optional() };

const letterhead = ({ user, query }) => ({
  firm: user.orgName,
  language: query.language ?? user.orgLanguage,
});

const download = (reply, format, filename, content) =>
  reply
    .type(TYPES[format])
    .header("content-disposition", `attachment; filename="${filename}"`)
    .send(content);

export default async function printRoutes(app, services) {
  const { pool, media } = services;

  app.get(
    "/reports/:id/pdf",
    { schema: { params: idParams, querystring: z.object(languageQuery) } },
    async (request, reply) => {
      const row = await readableReport(pool, request.user, request.params.id);
      const report = await presentReport(services, row);
      const { filename, content } = await reportPdf(media, report, letterhead(request));
      return download(reply, "pdf", filename, content);
    },
  );

  for (const { path, format, name, write } of EXPORTS) {
    app.get(path, filtered(languageQuery), async (request, reply) => {
      const { user, query: filter } = request;
      const options = { ...letterhead(request), filter };
      const chunks = write(reportBatches(pool, user.orgId, filter), options);
      const file = Readable.from(chunks, { objectMode: false });
      // What goes wrong before the first byte is answered as a refusal, and not as a download.
      await once(file, "readable");
      const title = translator(options.language)(name);
      return download(reply, format, fileName([title, filter.from, filter.to], format), file);
    });
  }
}
