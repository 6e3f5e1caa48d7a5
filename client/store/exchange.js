// The sync engine's side of the reports: what goes out, and what comes back.
import { isHandedIn, TRANSFER } from "@oranota/domain";
import { writeMail } from "./mails.js";
import { writeMeta } from "./meta.js";
import { forgetOldSetbacks, writeSetback } from "./outbox.js";
import { findReportRow } from "./reportRows.js";
import { expectInPull, insist, learn, noteFiles } from "./serverNews.js";

const withoutTyped = ({ typed: _typed, ...row }) => row;

const bodyOf = (content, history) => ({
  ...withoutTyped(content),
  version: history.length,
  history,
  status: isHandedIn(content) ? "submitted" : content.status,
  entries: content.entries.map(withoutTyped),
  materials: content.materials.map(withoutTyped),
});

const SPARE = `path IS NOT NULL AND (NOT listed OR server_state = 'uploaded' AND EXISTS (
  SELECT 1 FROM reports r WHERE r.id = report_id AND r.received_at IS NOT NULL AND NOT r.unsent))`;

/** Starts the clock of new spares, and lets go of those whose time is up. */
async function freeSpares(tx, folder, serverNow) {
  const limit = [serverNow - TRANSFER.keepMediaMs];
  await tx.run(`UPDATE files SET spare_since = ? WHERE ${SPARE} AND spare_since IS NULL`, [
    serverNow,
  ]);
  await tx.run(
    "UPDATE downloads SET spare_since = ? WHERE project_id IS NULL AND spare_since IS NULL",
    [serverNow],
  );
  const expired = await tx.all(
    `SELECT rowid AS row, path FROM files WHERE ${SPARE} AND spare_since < ?`,
    limit,
  );
  for (const { row } of expired) {
    await tx.run("UPDATE files SET path = NULL, spare_since = NULL WHERE rowid = ?", [row]);
    await tx.run("DELETE FROM files WHERE rowid = ? AND NOT listed", [row]);
    tx.announce("reports");
  }
  const downloads = await tx.all(
    "DELETE FROM downloads WHERE spare_since < ? RETURNING path",
    limit,
  );
  await folder.release(tx, [...expired, ...downloads]);
}

export function createExchange({ db, folder, clock, crypto }) {
  const takeAnswer = (reportId, { stamp }, note) =>
    db.write(async (tx) => {
      await note(tx);
      await expectInPull(tx, reportId, stamp);
      await forgetOldSetbacks(tx);
    });

  return {
    /** The body for a report's PUT or DELETE. New content gets its change id here, before it leaves. */
    outgoing: (id) =>
      db.write(async (tx) => {
        const row = await findReportRow(tx, id);
        if (!row) return null;
        const { content, history, edited } = row;
        if (edited) {
          history.push(crypto.uuid().slice(-12));
          await tx.run(
            "UPDATE reports SET history = ?, edited = 0, last_sent_at = ? WHERE id = ?",
            [JSON.stringify(history), clock.now(), id],
          );
          await tx.run("UPDATE files SET announced = 1 WHERE report_id = ?", [id]);
        }
        return content ? bodyOf(content, history) : { history };
      }),

    /** Takes the version that the server answered with, whether it accepted the device's or not. */
    takeReport: (copy) =>
      takeAnswer(copy.id, copy, async (tx) => {
        const code = await learn(tx, folder, copy);
        if (code) await writeSetback(tx, copy.id, { code, since: clock.now(), refused: true });
      }),

    takeFile: (reportId, file) =>
      takeAnswer(reportId, file, (tx) => noteFiles(tx, reportId, [file])),

    takeMail: (reportId, mail) => takeAnswer(reportId, mail, (tx) => writeMail(tx, reportId, mail)),

    /** The server lacks what it confirmed. The answer to the report will say what it does have. */
    resendReport: (id) =>
      db.write(async (tx) => {
        await tx.run("UPDATE files SET server_state = NULL WHERE report_id = ?", [id]);
        await insist(tx, id);
      }),

    takePage: ({ cursor, full, hasMore, reports, deleted, serverTime }) =>
      db.write(async (tx) => {
        if (full)
          await tx.run("UPDATE reports SET unverified = 1, stamp = NULL WHERE stamp IS NOT NULL");
        for (const copy of [...reports, ...deleted]) {
          await learn(tx, folder, copy);
          await tx.run("UPDATE reports SET unverified = 0, stamp = ? WHERE id = ?", [
            copy.stamp,
            copy.id,
          ]);
          tx.announce("outbox");
        }
        await writeMeta(tx, "reportsCursor", cursor);
        await forgetOldSetbacks(tx);
        if (hasMore) return;
        const lost = await tx.all(
          "UPDATE reports SET unverified = 0 WHERE unverified RETURNING id",
        );
        for (const { id } of lost) await insist(tx, id);
        await freeSpares(tx, folder, Date.parse(serverTime));
      }),
  };
}
