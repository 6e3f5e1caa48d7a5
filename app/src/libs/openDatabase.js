import { openDatabaseAsync } from "expo-sqlite";

/** A connection for one statement at a time. Whatever gives rows must go through `all`. */
export default async function openDatabase(name) {
  // On Android a cached connection closes for all its users when one of them is garbage-collected.
  const db = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
  // Preparing and finalizing a statement would each be one more round trip to the database's thread.
  const prepared = new Map();

  async function execute(sql, values, read) {
    if (!prepared.has(sql)) prepared.set(sql, await db.prepareAsync(sql));
    return prepared
      .get(sql)
      .executeAsync(values)
      .then(read)
      .catch(async (error) => {
        // A failed statement may still hold its lock, and repeats its error when it is finalized.
        await Promise.allSettled([finalize(sql)]);
        throw error;
      });
  }

  function finalize(sql) {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    return statement.finalizeAsync();
  }

  return {
    exec: (sql) => db.execAsync(sql),
    run: (sql, values) => execute(sql, values),
    all: (sql, values) => execute(sql, values, (result) => result.getAllAsync()),
    async close() {
      for (const sql of [...prepared.keys()]) await finalize(sql);
      await db.closeAsync();
    },
  };
}
