import { idField } from "@oranota/domain";
import { alphabetically, readPage } from "../../libs/lists.js";
import { forAdmins } from "../../plugins/signIn.js";
import { presentReport } from "../reports/present.js";
import { REPORT_COLUMNS } from "../reports/queries.js";
import { filtered } from "./filter.js";
import { findFilterChoices, listReceivedReports, sumReceivedReports } from "./queries.js";

const NEWEST_FIRST = { columns: REPORT_COLUMNS, order: "DESC" };

export default async function inboxRoutes(app, services) {
  const { pool } = services;

  app.get("/admin/reports", filtered({ cursor: idField.optional() }), async ({ user, query }) => {
    const { page, nextCursor } = await readPage((limit) =>
      listReceivedReports(pool, user.orgId, query, { ...NEWEST_FIRST, limit }),
    );
    return {
      reports: await Promise.all(page.map((row) => presentReport(services, row))),
      nextCursor,
    };
  });

  app.get("/admin/reports/totals", filtered(), ({ user, query }) =>
    sumReceivedReports(pool, user.orgId, query),
  );

  app.get("/admin/filters", forAdmins(), async ({ user }) => {
    const { projects, users } = await findFilterChoices(pool, user.orgId);
    return {
      projects: alphabetically(projects, "name", user.orgLanguage),
      users: alphabetically(users, "displayName", user.orgLanguage),
    };
  });
}
