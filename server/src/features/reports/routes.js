import { historyField, isHandedIn, Refusal, reportSchema, TRANSFER } from "@oranota/domain";
import { z } from "zod";
import { idParams, sinceQuery } from "../../libs/params.js";
import { checked } from "../../plugins/refusals.js";
import { forAdmins } from "../../plugins/signIn.js";
import { readableReport } from "./access.js";
import { amendReport } from "./amend.js";
import { presentReport } from "./present.js";
import { pullReports } from "./pull.js";
import { markReviewed } from "./queries.js";
import { writeReport } from "./write.js";

const deletionSchema = z.object({ history: historyField });

// Some proxies drop the body of a DELETE, so the history may come as ?history=a,b as well.
const deletionOf = ({ body, query }) => ({
  status: "deleted",
  ...checked(
    deletionSchema,
    body ?? { history: query.history && String(query.history).split(",") },
  ),
});

export default async function reportRoutes(app, services) {
  const { pool } = services;
  const byId = { schema: { params: idParams } };

  async function write({ user, params }, reply, body) {
    const stored = await writeReport(services, user, params.id, body);
    return stored.deleted
      ? reply.code(204).header(TRANSFER.stampHeader, stored.stamp).send()
      : stored;
  }

  app.get("/reports", { schema: { querystring: sinceQuery } }, ({ user, query }) =>
    pullReports(services, user, query.since),
  );

  app.get("/reports/:id", byId, async ({ user, params }) =>
    presentReport(services, await readableReport(pool, user, params.id)),
  );

  app.put("/reports/:id", { schema: { params: idParams, body: reportSchema } }, (request, reply) =>
    write(request, reply, request.body),
  );

  app.delete("/reports/:id", byId, (request, reply) => write(request, reply, deletionOf(request)));

  app.post("/reports/:id/review", forAdmins(byId.schema), async ({ user, params }) => {
    const row = await readableReport(pool, user, params.id);
    if (!isHandedIn(row)) throw new Refusal("REPORT_NOT_SUBMITTED");
    return presentReport(
      services,
      await amendReport(services, row, (db) => markReviewed(db, row.id)),
    );
  });
}
