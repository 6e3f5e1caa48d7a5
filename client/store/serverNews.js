// What the device makes of the server's version of a report: `copy` below, which may be a deletion.
import { descendsFrom, isConflict, outcomeOfWrite, reportContentSchema } from "@oranota/domain";
import { failQueuedMails, listMails, writeMail } from "./mails.js";
import { addNotice } from "./notices.js";
import { findReportRow, insertReportRow, writeContent } from "./reportRows.js";

function contentOf(copy, row) {
  if (copy.deleted) return null;
  // The device's own text of a version is the richer one: it has what could not be read yet.
  const isOwn = row?.content && !row.edited && row.history.at(-1) === copy.history.at(-1);
  return isOwn ? { ...row.content, status: copy.status } : reportContentSchema.parse(copy);
}

async function adopt(tx, folder, copy, row) {
  const {
    id,
    history,
    receivedAt = null,
    projectName,
    projectNumber,
    customerName,
    address,
  } = copy;
  const names = projectName
    ? JSON.stringify({ projectName, projectNumber, customerName, address })
    : null;
  if (!row) await insertReportRow(tx, id, Date.parse(copy.createdAt) || 0);
  await writeContent(tx, folder, id, contentOf(copy, row));
  await tx.run(
    `UPDATE reports SET touched = 1, edited = 0, unsent = 0, rival = NULL, history = ?, received_at = ?, names = ?
     WHERE id = ?`,
    [JSON.stringify(history), receivedAt, names, id],
  );
}

/** Queues the device's own version. If a conflict has ended, so does the refusal that it caused. */
export async function insist(tx, id, rival = null) {
  if (!rival) {
    await tx.run(
      "DELETE FROM setbacks WHERE item = (SELECT id FROM reports WHERE id = ? AND rival IS NOT NULL)",
      [id],
    );
  }
  await tx.run("UPDATE reports SET unsent = 1, rival = ? WHERE id = ?", [
    rival && JSON.stringify(rival),
    id,
  ]);
  tx.announce("reports", "outbox");
}

export function noteFiles(tx, reportId, attachments) {
  tx.announce("reports");
  return tx.run(
    `UPDATE files SET server_state = news.value ->> 'uploadState', received_bytes = news.value ->> 'receivedBytes',
       mime_type = coalesce(mime_type, news.value ->> 'mimeType'),
       spare_since = iif(news.value ->> 'uploadState' = 'uploaded', spare_since, NULL)
     FROM json_each(?) news WHERE files.report_id = ? AND files.id = news.value ->> 'id'`,
    [JSON.stringify(attachments), reportId],
  );
}

/**
 * The answer to a write told of a state of the report. Unless it is one that a pull has shown, the next
 * pull must show it or a later one. If it does not, the server has gone back in time.
 */
export const expectInPull = (tx, id, stamp) =>
  tx.run("UPDATE reports SET unverified = 1 WHERE id = ? AND stamp IS NOT ?", [id, stamp]);

/** A mail often fails long after its report was closed, where nobody would look again. */
async function tellOfFailedMails(tx, reportId, emails) {
  const failedIds = emails.filter(({ state }) => state === "failed").map(({ id }) => id);
  if (failedIds.length === 0) return;
  const known = await listMails(tx, reportId);
  if (known.some(({ id, state }) => state === "queued" && failedIds.includes(id)))
    await addNotice(tx, "mail.failedLater", reportId);
}

async function noteFilesAndMails(tx, { id, attachments = [], emails = [] }, isKnown) {
  if (isKnown) {
    await tellOfFailedMails(tx, id, emails);
    await tx.run("UPDATE files SET server_state = NULL, received_bytes = 0 WHERE report_id = ?", [
      id,
    ]);
    // Those that the server still has are put right below.
    await failQueuedMails(tx, id, "MAIL_LOST", { unsent: false });
  }
  await noteFiles(tx, id, attachments);
  for (const mail of emails) await writeMail(tx, id, mail);
}

/**
 * Takes the copy if it grew out of what the device has, or if the user said to `giveWay`. Otherwise
 * the device's version stays and is sent. Gives the code of the conflict between the two, if any.
 */
export async function learn(tx, folder, copy, { giveWay = false } = {}) {
  const row = await findReportRow(tx, copy.id);
  const own = row && {
    status: row.status,
    history: row.edited ? [...row.history, null] : row.history,
  };
  const follows = !row || giveWay || descendsFrom(copy, own);
  const outcome = follows ? null : outcomeOfWrite(copy, own);
  // A deletion has no content to lose, so nobody needs to be asked.
  const undoesDeletion = isConflict(outcome) && !row.content;
  const conflict = isConflict(outcome) && !undoesDeletion ? outcome : null;

  if (follows || undoesDeletion) await adopt(tx, folder, copy, row);
  else await insist(tx, copy.id, conflict && copy);
  if (undoesDeletion && !copy.deleted) await addNotice(tx, "transfer.deletionUndone", copy.id);
  await noteFilesAndMails(tx, copy, Boolean(row));
  return conflict;
}
