import { answerWith, multipartRequest } from "@oranota/client";

const send = (api, request) => api.call(request, answerWith("assignedUserIds"));

export const projectsRequest = ({ search, status }, cursor) => ({
  url: "/admin/projects",
  params: { search: search.trim() || undefined, status, cursor },
  expects: "projects",
});

export const projectRequest = (id) => ({
  url: `/projects/${encodeURIComponent(id)}`,
  expects: "assignedUserIds",
});

export const changeProject = (api, id, data) =>
  send(api, { method: "PATCH", url: `/projects/${id}`, data });

export async function createProject(api, id, data) {
  const stored = await send(api, { method: "PUT", url: `/projects/${id}`, data });
  // After a lost answer the project exists, and a second PUT leaves out what was typed since.
  const isAsTyped = Object.keys(data).every((name) => stored[name] === data[name]);
  return isAsTyped ? stored : changeProject(api, id, data);
}

const contactUrl = ({ projectId, id }) => `/projects/${projectId}/contacts/${id}`;

export const saveContact = (api, contact, data) =>
  send(api, { method: "PUT", url: contactUrl(contact), data });

export const removeContact = (api, contact) =>
  send(api, { method: "DELETE", url: contactUrl(contact) });

export const uploadDocument = async (api, { projectId, id, title, file }, onProgress) =>
  send(api, {
    method: "POST",
    url: `/projects/${projectId}/documents`,
    ...multipartRequest(`part-${id}`, { id, title }, await file.read(), file),
    isPatient: true,
    onProgress,
  });

export const removeDocument = (api, { id }) =>
  send(api, { method: "DELETE", url: `/documents/${id}` });
