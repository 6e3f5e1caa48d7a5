export const readMeta = async (db, key) =>
  JSON.parse((await db.first("SELECT value FROM meta WHERE key = ?", [key]))?.value ?? null);

export const writeMeta = (tx, key, value) =>
  tx.run("INSERT INTO meta VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value", [
    key,
    JSON.stringify(value),
  ]);

/** Single values that belong to the workspace. */
export const createMeta = ({ db }) => ({
  get: (key) => readMeta(db, key),
  set: (key, value) => db.write((tx) => writeMeta(tx, key, value)),
});
