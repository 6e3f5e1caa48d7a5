// What a worker does to reports.
import {
  assertNotHandedIn,
  attach,
  blankEntry,
  blankReport,
  calendarDate,
  DAY_MS,
  Refusal,
} from "@oranota/domain";
import { findReportRow, holdFile, insertReportRow, writeContent, writeEdit } from "./reportRows.js";

export function createReportChanges({ db, folder, clock, crypto }) {
  async function applyRule(tx, id, rule) {
    const row = await findReportRow(tx, id);
    if (!row?.content) throw new Refusal("NOT_FOUND");
    const content = rule(row.content, clock.now());
    const isNews = !row.touched || JSON.stringify(content) !== JSON.stringify(row.content);
    if (isNews) await writeEdit(tx, folder, id, content);
    return content;
  }

  return {
    /** Starts a report for today and gives its id. It is neither listed nor sent before its first change. */
    async create(fields) {
      const id = crypto.uuid();
      const blank = blankReport({ date: calendarDate(clock.now()), ...fields });
      await db.write(async (tx) => {
        await tx.run("DELETE FROM reports WHERE touched = 0 AND created_at < ?", [
          clock.now() - 7 * DAY_MS,
        ]);
        await insertReportRow(tx, id, clock.now());
        await writeContent(tx, folder, id, { ...blank, entries: [blankEntry(crypto.uuid())] });
      });
      return id;
    },

    /** Applies `rule(content, now)`, one of domain's changes, to the stored content. */
    change: (id, rule) => db.write((tx) => applyRule(tx, id, rule)),

    /**
     * Stores a file and adds it through `rule(content, attachment, now)`, by default as one more
     * attachment. `alongside(tx)` commits or fails together with it. Gives the attachment.
     */
    async addFile(id, { bytes, mimeType, ...fields }, { rule = attach, alongside } = {}) {
      const attachment = {
        id: crypto.uuid(),
        ...fields,
        sizeBytes: bytes.length,
        sha256: await crypto.sha256(bytes),
      };
      await folder.store(bytes, mimeType, async (tx, path) => {
        await applyRule(tx, id, (content, now) => rule(content, attachment, now));
        await holdFile(tx, id, attachment.id, path, mimeType);
        await alongside?.(tx);
      });
      return attachment;
    },

    /** The worker has left the draft, so it need not wait for further edits before it is sent. */
    close: (id) =>
      db.write((tx) => {
        tx.announce("outbox");
        return tx.run("UPDATE reports SET last_sent_at = NULL WHERE id = ?", [id]);
      }),

    remove: (id) =>
      db.write(async (tx) => {
        const row = await findReportRow(tx, id);
        if (!row?.content) return;
        assertNotHandedIn(row);
        await writeEdit(tx, folder, id, null);
        await tx.run("DELETE FROM notices WHERE report_id = ?", [id]);
        tx.announce("notices");
        if (row.history.length === 0) await tx.run("DELETE FROM reports WHERE id = ?", [id]);
      }),
  };
}
