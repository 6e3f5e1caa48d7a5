import { idField, LIMITS, projectChangeSchema, projectSchema, textField } from "@oranota/domain";
import { z } from "zod";
import { readPage } from "../../libs/lists.js";
import { idParams, sinceQuery } from "../../libs/params.js";
import { forAdmins } from "../../plugins/signIn.js";
import { visibleProject } from "./access.js";
import { createProject, editProject } from "./changes.js";
import { pullProjects } from "./pull.js";
import { listProjects } from "./queries.js";

const listQuery = z.object({
  search: textField(LIMITS.address).default(""),
  status: projectChangeSchema.shape.status,
  cursor: idField.optional(),
});

export default async function projectRoutes(app, services) {
  app.get("/projects", { schema: { querystring: sinceQuery } }, ({ user, query }) =>
    pullProjects(services, user, query.since),
  );

  app.get("/admin/projects", forAdmins({ querystring: listQuery }), async ({ user, query }) => {
    const { page, nextCursor } = await readPage((limit) =>
      listProjects(services.pool, user.orgId, query, limit),
    );
    return { projects: page, nextCursor };
  });

  app.get("/projects/:id", { schema: { params: idParams } }, ({ user, params }) =>
    visibleProject(services.pool, user, params.id),
  );

  app.put(
    "/projects/:id",
    { schema: { params: idParams, body: projectSchema } },
    ({ user, params, body }) => createProject(services, user, params.id, body),
  );

  app.patch(
    "/projects/:id",
    forAdmins({ params: idParams, body: projectChangeSchema }),
    ({ user, params, body }) => editProject(services, user, params.id, body),
  );
}
