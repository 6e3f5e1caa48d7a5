import { randomUUID } from "node:crypto";
import { projectSchema } from "@oranota/domain";
import { idParams } from "@oranota/server/src/libs/params.js";

const BLANK = {
  number: null,
  customerName: null,
  address: null,
  lat: null,
  lng: null,
  documents: [],
};

// The same at every start, so that a device's reports still find their projects.
const knownId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;

const present = ({ stamp: _stamp, ...project }) => project;

export default async function projectRoutes(app, { user, projects, known }) {
  const add = (id, { contacts = [], ...fields }) =>
    projects.put({
      ...BLANK,
      ...fields,
      id,
      orgId: user.orgId,
      status: "active",
      createdBy: user.id,
      createdAt: new Date(),
      updatedAt: new Date(),
      assignedUserIds: [user.id],
      contacts: contacts.map((contact) => ({ ...contact, id: randomUUID(), projectId: id })),
    });
  known.forEach((fields, index) => add(knownId(index), fields));

  app.put(
    "/projects/:id",
    { schema: { params: idParams, body: projectSchema } },
    ({ params, body }) => present(projects.get(params.id) ?? add(params.id, body)),
  );

  app.get("/projects", ({ query }) => {
    const { changed, ...page } = projects.since(query.since);
    return { ...page, projects: changed.map(present), visibleIds: projects.ids(), role: user.role };
  });
}
