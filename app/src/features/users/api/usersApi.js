import { answerWith } from "@oranota/client";

const invitation = answerWith("invitationUrl");

export const inviteUser = (api, data) =>
  api.call({ method: "POST", url: "/users", data }, invitation);

export const inviteAgain = (api, id, data) =>
  api.call({ method: "POST", url: `/users/${id}/invitation`, data }, invitation);

export const changeUser = (api, id, data) =>
  api.call({ method: "PATCH", url: `/users/${id}`, data }, answerWith("role"));
