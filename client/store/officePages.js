const KEPT_PAGES = 300;

export const createOfficePages = ({ db, clock }) => ({
  /** The last answer under a key, as `{ answer, fetchedAt }`, or null. */
  async get(key) {
    const row = await db.first(
      "SELECT answer, fetched_at AS fetchedAt FROM office_pages WHERE key = ?",
      [key],
    );
    return row && { answer: JSON.parse(row.answer), fetchedAt: row.fetchedAt };
  },

  put: (key, answer) =>
    db.write(async (tx) => {
      await tx.run("REPLACE INTO office_pages VALUES (?, ?, ?)", [
        key,
        clock.now(),
        JSON.stringify(answer),
      ]);
      await tx.run(
        "DELETE FROM office_pages WHERE rowid IN (SELECT rowid FROM office_pages ORDER BY rowid DESC LIMIT -1 OFFSET ?)",
        [KEPT_PAGES],
      );
    }),

  clear: () => db.write((tx) => tx.run("DELETE FROM office_pages")),
});
