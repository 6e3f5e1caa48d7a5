import { isHandedIn, mailSchema, Refusal } from "@oranota/domain";
import { findReportRow } from "./reportRows.js";

export function writeMail(tx, reportId, mail, { unsent = false } = {}) {
  tx.announce("reports");
  return tx.run(
    `INSERT INTO mails (report_id, id, unsent, data) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET unsent = excluded.unsent, data = excluded.data`,
    [reportId, mail.id, Number(unsent), JSON.stringify(mail)],
  );
}

/** Ends the queued mails of a report: those still `unsent`, or else those that the server had taken. */
export const failQueuedMails = (tx, reportId, errorCode, { unsent }) =>
  tx.run(
    `UPDATE mails SET unsent = 0, data = json_set(data, '$.state', 'failed', '$.errorCode', ?)
     WHERE report_id = ? AND unsent = ? AND data ->> 'state' = 'queued'`,
    [errorCode, reportId, Number(unsent)],
  );

/** A report's mails, oldest first. One that the server has not taken yet has its outbox `item`. */
export async function listMails(db, reportId) {
  const rows = await db.all(
    `SELECT m.data, iif(m.unsent, m.report_id || '/' || m.id, NULL) AS item, s.code
     FROM mails m
     LEFT JOIN setbacks s ON m.unsent AND s.item = m.report_id || '/' || m.id AND s.wait_ms IS NULL
     WHERE m.report_id = ? ORDER BY m.rowid`,
    [reportId],
  );
  return rows.map(({ data, item, code }) => ({
    ...JSON.parse(data),
    item,
    ...(code && { state: "failed", errorCode: code }),
  }));
}

export const createMails = ({ db, clock, crypto }) => ({
  /** Queues a mail of a submitted report, and gives its id. */
  queue: (reportId, fields) =>
    db.write(async (tx) => {
      const row = await findReportRow(tx, reportId);
      if (!row || !isHandedIn(row)) throw new Refusal("REPORT_NOT_SUBMITTED");
      const createdAt = new Date(clock.now()).toISOString();
      const mail = { id: crypto.uuid(), ...mailSchema.parse(fields), state: "queued", createdAt };
      await writeMail(tx, reportId, mail, { unsent: true });
      tx.announce("outbox");
      return mail.id;
    }),

  find: async (reportId, id) => (await listMails(db, reportId)).find((mail) => mail.id === id),

  /** Drops a mail that the server has not taken. */
  discard: (reportId, id) =>
    db.write((tx) => {
      tx.announce("reports");
      return tx.run("DELETE FROM mails WHERE report_id = ? AND id = ? AND unsent", [reportId, id]);
    }),
});
