import { idField, LIMITS, projectChangeSchema, projectSchema, textField } from "@oranota/domain";
import { z } from "zod";
import { idParams, sinceQuery } from "../../libs/params.js";
import { visibleProject } from "./access.js";
import { createProject, editProject } from "./changes.js";
import { pullProjects } from "./pull.js";
import { listProjects } from "./queries.js";

const PAGE_ROWS = 50;

const listQuery = z.object({
  search: textField(LIMITS.address).default(""),
  status: projectChangeSchema.shape.status,
  cursor: idField.optional(),
});

export default async function projectRoutes(app, services) {
  app.get("/projects", { schema: { querystring: sinceQuery } }, ({ user, query }) =>
    pullProjects(services, user, query.since),
  );

  app.get(
    "/admin/projects",
    { config: { access: "admin" }, schema: { querystring: listQuery } },
    async ({ user, query }) => {
      const found = await listProjects(services.pool, user.orgId, query, PAGE_ROWS + 1);
      const projects = found.slice(0, PAGE_ROWS);
      return { projects, nextCursor: found.length > PAGE_ROWS ? projects.at(-1).id : null };
    },
  );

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
    { config: { access: "admin" }, schema: { params: idParams, body: projectChangeSchema } },
    ({ user, params, body }) => editProject(services, user, params.id, body),
  );
}
