// Every route of the API, with who may use it and a request that succeeds for them.
import { randomUUID } from "node:crypto";
import { codeIn, createFirm, newAddress } from "../support/firm.js";
import {
  documentForm,
  draftBody,
  listing,
  sampleFile,
  sliceForm,
  submitReport,
  submittedBody,
} from "../support/samples.js";

/** The name or the text of all that others must not get to see. */
export const SECRET = "Confidential";

async function furnishFirm(server) {
  const firm = await createFirm(server);
  const { admin, addUser, addProject } = firm;
  const worker = await addUser({ displayName: SECRET });
  const project = await addProject({ name: SECRET }, [worker]);
  const { documents } = await admin.must(
    "POST",
    `/projects/${project.id}/documents`,
    documentForm({ content: SECRET }),
  );
  const writeDraft = () =>
    worker.must("PUT", `/reports/${randomUUID()}`, draftBody(project.id, { history: ["a"] }));
  const invite = () =>
    admin.must("POST", "/users", { email: newAddress(), displayName: SECRET, role: "worker" });
  return {
    ...firm,
    worker,
    project,
    colleague: firm.worker,
    document: documents[0],
    report: await submitReport(worker, project.id, { description: SECRET }),
    drafts: [await writeDraft(), await writeDraft()],
    invitations: [await invite(), await invite()],
  };
}

function publicRoutes({ colleague, invitations }) {
  const { email, password, refreshToken } = colleague;
  const code = codeIn(invitations[0].invitationUrl);
  return {
    "GET /health": {},
    "POST /auth/login": { body: { email, password, useCookie: false } },
    "POST /auth/forgot-password": { body: { email } },
    "POST /auth/invitation": { body: { code } },
    "POST /auth/accept-invitation": { body: { code, password } },
    "POST /auth/refresh": { body: { refreshToken, useCookie: false } },
    "POST /auth/logout": { body: { refreshToken, useCookie: false } },
  };
}

const memberRoutes = ({ worker: { password } }) => ({
  "PATCH /me": { body: { displayName: "Eva", language: "fr" } },
  "POST /me/password": { body: { currentPassword: password, password } },
  "GET /projects": { query: { since: "worker.1.ab" } },
  "GET /reports": { query: { since: "1.ab" } },
});

const PROJECT = {
  name: "Roof",
  number: "7",
  customerName: "Eva",
  address: "Kassel",
  lat: 51,
  lng: 9,
};

function ownerRoutes({ project, document, report, drafts }) {
  const file = { id: report.id, fileId: report.attachments[0].id };
  const materials = [{ id: randomUUID(), description: "Pipe", quantity: "2.5", unit: "m" }];
  const attachments = [listing(sampleFile("voice"))];
  const submission = submittedBody(project.id, { type: "assembly", materials, attachments });
  return {
    "PUT /projects/:id": { params: project, body: PROJECT },
    "GET /projects/:id": { params: project },
    "GET /documents/:id": { params: document },
    "PUT /reports/:id": { params: drafts[0], body: submission },
    "DELETE /reports/:id": {
      params: drafts[1],
      query: { history: "a,b" },
      body: { history: ["a", "b"] },
    },
    "GET /reports/:id": { params: report },
    "GET /reports/:id/pdf": { params: report, query: { language: "pl" } },
    "POST /reports/:id/emails": {
      params: report,
      body: { id: randomUUID(), recipients: [newAddress()], message: "Hello" },
    },
    "POST /reports/:id/attachments": { params: report, body: sliceForm(file.fileId, "bytes") },
    "GET /reports/:id/attachments/:fileId": { params: file },
    "GET /reports/:id/attachments/:fileId/file": { params: file },
    "POST /reports/:id/attachments/:fileId/give-up": { params: file },
  };
}

function adminRoutes({ worker, project, document, report, invitations }) {
  const contact = { id: project.id, contactId: randomUUID() };
  const { user } = invitations[1];
  const filter = {
    from: "2027-01-01",
    to: "2027-12-31",
    userId: worker.id,
    projectId: project.id,
    status: "submitted",
  };
  const exported = { query: { ...filter, language: "de" } };
  return {
    "GET /users": {},
    "POST /users": { body: { email: newAddress(), displayName: "Eva", role: "admin" } },
    "POST /users/:id/invitation": { params: user, body: { mail: false } },
    "PATCH /users/:id": { params: user, body: { role: "admin", active: true } },
    "PATCH /projects/:id": {
      params: project,
      body: { ...PROJECT, status: "archived", assignedUserIds: [worker.id] },
    },
    "PUT /projects/:id/contacts/:contactId": {
      params: contact,
      body: { name: "Eva", role: "Owner", phone: "1", email: newAddress() },
    },
    "DELETE /projects/:id/contacts/:contactId": { params: contact },
    "POST /projects/:id/documents": { params: project, body: documentForm() },
    "DELETE /documents/:id": { params: document },
    "GET /admin/projects": { query: { search: "o", status: "active" } },
    "GET /admin/filters": {},
    "GET /admin/reports": { query: filter },
    "GET /admin/reports/totals": { query: filter },
    "GET /admin/statistics": { query: filter },
    "GET /admin/reports.csv": exported,
    "GET /admin/times.csv": exported,
    "GET /admin/times.pdf": exported,
    "POST /reports/:id/review": { params: report },
  };
}

/** A new firm with something of everything, and the `routes` with requests that are about its data. */
export async function firmWithRoutes(server) {
  const firm = await furnishFirm(server);
  const groups = [
    ["public", {}, publicRoutes],
    ["member", firm.worker, memberRoutes],
    ["owner", firm.worker, ownerRoutes],
    ["admin", firm.admin, adminRoutes],
  ];
  const routes = groups.flatMap(([access, rightful, requestsFor]) =>
    Object.entries(requestsFor(firm)).map(([name, request]) => {
      const [method, pattern] = name.split(" ");
      return { name, method, pattern, access, rightful, ...request };
    }),
  );
  return { ...firm, routes };
}

export function pathOf({ pattern, params, query }) {
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}
