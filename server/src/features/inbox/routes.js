import { idField } from "@oranota/domain";
import { presentReport } from "../reports/present.js";
import { REPORT_COLUMNS } from "../reports/queries.js";
import { filtered } from "./filter.js";
import { findFilterChoices, listReceivedReports, sumReceivedReports } from "./queries.js";

const PAGE_ROWS = 50;

export default async function inboxRoutes(app, services) {
  const { pool } = services;

  app.get("/admin/reports", filtered({ cursor: idField.optional() }), async ({ user, query }) => {
    const found = await listReceivedReports(pool, user.orgId, query, {
      columns: REPORT_COLUMNS,
      order: "DESC",
      limit: PAGE_ROWS + 1,
    });
    const page = found.slice(0, PAGE_ROWS);
    return {
      reports: await Promise.all(page.map((row) => presentReport(services, row))),
      nextCursor: found.length > PAGE_ROWS ? page.at(-1).id : null,
    };
  });

  app.get("/admin/reports/totals", filtered(), ({ user, query }) =>
    sumReceivedReports(pool, user.orgId, query),
  );

  app.get("/admin/filters", { config: { access: "admin" } }, ({ user }) =>
    findFilterChoices(pool, user.orgId),
  );
}
