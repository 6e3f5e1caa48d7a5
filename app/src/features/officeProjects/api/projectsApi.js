import { multipartRequest } from "@oranota/client";

export const projectsRequest = ({ search, status }, cursor) => ({
  url: "/admin/projects",
  params: { search: search.trim() || undefined, status, cursor },
});

export const projectRequest = (id) => ({ url: `/projects/${encodeURIComponent(id)}` });

export const changeProject = (api, id, data) =>
  api.call({ method: "PATCH", url: `/projects/${id}`, data });

export async function createProject(api, id, data) {
  const stored = await api.call({ method: "PUT", url: `/projects/${id}`, data });
  // After a lost answer the project exists, and a second PUT leaves out what was typed since.
  const isAsTyped = Object.keys(data).every((name) => stored[name] === data[name]);
  return isAsTyped ? stored : changeProject(api, id, data);
}

const contactUrl = ({ projectId, id }) => `/projects/${projectId}/contacts/${id}`;

export const saveContact = (api, contact, data) =>
  api.call({ method: "PUT", url: contactUrl(contact), data });

export const removeContact = (api, contact) =>
  api.call({ method: "DELETE", url: contactUrl(contact) });

export const uploadDocument = async (api, { projectId, id, title, file }, onProgress) =>
  api.call({
    method: "POST",
    url: `/projects/${projectId}/documents`,
    ...multipartRequest(`part-${id}`, { id, title }, await file.read(), file),
    isPatient: true,
    onProgress,
  });

export const removeDocument = (api, { id }) =>
  api.call({ method: "DELETE", url: `/documents/${id}` });
