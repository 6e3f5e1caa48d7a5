import { openDatabaseAsync } from "expo-sqlite";

export default async function openDatabase(name) {
  // On Android a cached connection closes for all its users when one of them is garbage-collected.
  const db = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
  return {
    exec: (sql) => db.execAsync(sql),
    run: (sql, values) => db.runAsync(sql, values),
    all: (sql, values) => db.getAllAsync(sql, values),
    close: () => db.closeAsync(),
  };
}
