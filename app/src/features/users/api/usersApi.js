export const inviteUser = (api, data) => api.call({ method: "POST", url: "/users", data });

export const changeUser = (api, id, data) =>
  api.call({ method: "PATCH", url: `/users/${id}`, data });

export const inviteAgain = (api, id, data) =>
  api.call({ method: "POST", url: `/users/${id}/invitation`, data });
