// The ways out for a report that the server refused.
import { asDraft, Refusal } from "@oranota/domain";
import { failQueuedMails } from "./mails.js";
import { forgetOldSetbacks, listOutbox } from "./outbox.js";
import { findReportRow, holdFile, insertReportRow, writeEdit } from "./reportRows.js";
import { learn } from "./serverNews.js";

export function createRefusals({ db, folder, clock, crypto }) {
  /** Runs `work(tx, row)` if the way is still open: news from the server may have closed it. */
  const takeWay = (way, id, work) =>
    db.write(async (tx) => {
      const items = await listOutbox(tx, clock.now(), { reportId: id });
      if (!items.some(({ waysOut }) => waysOut.includes(way))) throw new Refusal("NOT_FOUND");
      // They were meant for the content that is now being replaced.
      await failQueuedMails(tx, id, "MAIL_OUTDATED", { unsent: true });
      const result = await work(tx, await findReportRow(tx, id));
      await forgetOldSetbacks(tx);
      tx.announce("outbox");
      return result;
    });

  const giveWay = (tx, row) => learn(tx, folder, row.rival, { giveWay: true });

  async function copyAsDraft(tx, row) {
    const id = crypto.uuid();
    const draft = asDraft(row.content);
    const held = await tx.all(
      "SELECT id, path, mime_type AS mimeType FROM files WHERE report_id = ? AND path IS NOT NULL",
      [row.id],
    );
    const attachments = draft.attachments.filter((attachment) =>
      held.some((file) => file.id === attachment.id),
    );
    await insertReportRow(tx, id, clock.now());
    await writeEdit(tx, folder, id, { ...draft, attachments });
    await tx.run(
      "UPDATE reports SET names = (SELECT names FROM reports WHERE id = ?) WHERE id = ?",
      [row.id, id],
    );
    for (const file of held) await holdFile(tx, id, file.id, file.path, file.mimeType);
    return id;
  }

  return {
    /** The server's version of a report in conflict, which may be `{ deleted: true }`; or null. */
    rivalOf: async (id) => (await findReportRow(db, id))?.rival ?? null,

    takeServers: (id) => takeWay("resolve", id, giveWay),

    /** Takes the server's version, and keeps the device's as a new draft, whose id it gives. */
    keepOwn: (id) =>
      takeWay("resolve", id, async (tx, row) => {
        const draftId = await copyAsDraft(tx, row);
        await giveWay(tx, row);
        return draftId;
      }),

    /** Turns a refused submission back into a draft. */
    reopen: (id) =>
      takeWay("reopen", id, (tx, row) => writeEdit(tx, folder, id, asDraft(row.content))),
  };
}
