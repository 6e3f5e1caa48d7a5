import { isConflict, TRANSFER } from "@oranota/domain";
import { wellFormed } from "../session/http.js";
import { copyAnswer, mailAnswer, projectAnswer } from "./answers.js";

/** How each kind of item that is no file is sent, and its answer stored. */
export function createRowSenders({ store, api }) {
  async function project({ id }) {
    const data = await store.projects.outgoing(id);
    const answer = await api
      .call({ method: "PUT", url: `/projects/${id}`, data }, projectAnswer(id))
      .catch((error) => {
        // The server has it, but for somebody else's eyes. That is all that a report needs.
        if (error.code !== "NOT_FOUND") throw error;
      });
    await store.projects.confirm(id, { isVisible: Boolean(answer?.status) });
  }

  async function storedVersion(id, data) {
    try {
      const response = await api.send({
        method: data.status ? "PUT" : "DELETE",
        url: `/reports/${id}`,
        data,
      });
      if (response.status !== 204) return response.data;
      return {
        id,
        deleted: true,
        // Answering a PUT, it is another device's deletion. That must not pass for the version sent.
        history: data.status ? [...data.history, "deleted"] : data.history,
        stamp: response.headers[TRANSFER.stampHeader],
      };
    } catch (error) {
      if (isConflict(error.code) && error.details?.stored) return error.details.stored;
      throw error;
    }
  }

  async function report({ id }) {
    const data = await store.exchange.outgoing(id);
    if (data)
      await store.exchange.takeReport(wellFormed(copyAnswer(id), await storedVersion(id, data)));
  }

  async function mail({ reportId, id }) {
    const { recipients, message } = (await store.mails.find(reportId, id)) ?? {};
    if (!recipients) return;
    const request = {
      method: "POST",
      url: `/reports/${reportId}/emails`,
      data: { id, recipients, message },
    };
    await store.exchange.takeMail(reportId, await api.call(request, mailAnswer(id)));
  }

  return { project, report, deletion: report, mail };
}
