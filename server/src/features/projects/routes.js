import { projectChangeSchema, projectSchema } from "@oranota/domain";
import { idParams, sinceQuery } from "../../libs/params.js";
import { createProject, editProject } from "./changes.js";
import { pullProjects } from "./pull.js";

export default async function projectRoutes(app, services) {
  app.get("/projects", { schema: { querystring: sinceQuery } }, ({ user, query }) =>
    pullProjects(services, user, query.since),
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
