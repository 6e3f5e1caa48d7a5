import { randomUUID } from "node:crypto";
import { until } from "./until.js";

export const queueMail = (person, report, recipients, message) =>
  person.must("POST", `/reports/${report.id}/emails`, { id: randomUUID(), recipients, message });

/** Waits until a dispatch is sent or has failed, and gives it. */
export const outcomeOfMail = (person, { id, reportId }) =>
  until(async () => {
    const { emails } = await person.must("GET", `/reports/${reportId}`);
    return emails.find((mail) => mail.id === id && mail.state !== "queued");
  });
