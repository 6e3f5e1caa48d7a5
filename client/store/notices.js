export function addNotice(tx, textKey, reportId = null) {
  tx.announce("notices");
  return tx.run("INSERT INTO notices (text_key, report_id) VALUES (?, ?)", [textKey, reportId]);
}

export const createNotices = ({ db }) => ({
  add: (textKey, reportId) => db.write((tx) => addNotice(tx, textKey, reportId)),

  list: () =>
    db.all("SELECT id, text_key AS textKey, report_id AS reportId FROM notices ORDER BY id"),

  dismiss: (id) =>
    db.write((tx) => {
      tx.announce("notices");
      return tx.run("DELETE FROM notices WHERE id = ?", [id]);
    }),
});
