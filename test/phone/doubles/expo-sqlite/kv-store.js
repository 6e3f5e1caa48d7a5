import { createQueue } from "@oranota/client";
import { openDatabaseAsync } from "../expo-sqlite";

const inTurn = createQueue();

const query = (sql, values) =>
  inTurn(async () => {
    if (values.some((value) => typeof value !== "string")) throw new Error("Only strings are kept");
    const db = await openDatabaseAsync("ExpoSQLiteStorage");
    await db.execAsync("CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY, value TEXT)");
    return db.getAllAsync(sql, values).finally(db.closeAsync);
  });

export default {
  getItemAsync: async (key) =>
    (await query("SELECT value FROM storage WHERE key = ?", [key]))[0]?.value ?? null,
  setItemAsync: (key, value) => query("REPLACE INTO storage VALUES (?, ?)", [key, value]),
};
