// A real SQLite, in the folder where the library keeps its files.
import fs from "node:fs";
import { later } from "../system";
import { Directory, File, Paths } from "./expo-file-system";

export async function openDatabaseAsync(name) {
  const folder = new Directory(Paths.document, "SQLite");
  folder.create({ idempotent: true });
  const { path } = new File(folder, name);
  // This engine locks with a folder, and has no shared memory for a write-ahead log.
  fs.rmSync(`${path}.lock`, { recursive: true, force: true });
  const db = new globalThis.host.sqlite.Database(path);
  db.exec("PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF");

  const bound = (values = []) => values.map((value) => value ?? null);
  return {
    execAsync: (sql) => later().then(() => db.exec(sql)),
    runAsync: (sql, values) => later().then(() => db.run(sql, bound(values))),
    getAllAsync: (sql, values) =>
      later().then(() => Array.from(db.all(sql, bound(values)), (row) => ({ ...row }))),
    closeAsync: () => later().then(() => db.close()),
  };
}
