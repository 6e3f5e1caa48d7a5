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

  const rowsOf = (source) => Array.from(source, (row) => ({ ...row }));
  const bound = (values = []) => values.map((value) => value ?? null);

  // As in the library, executing takes one step, and the statement runs on until all rows are read.
  const asLibraryStatement = (statement) => ({
    async executeAsync(values) {
      await later();
      const rows = statement.iterate(bound(values));
      const { done, value } = rows.next();
      return { getAllAsync: () => later().then(() => rowsOf(done ? [] : [value, ...rows])) };
    },
    finalizeAsync: () => later().then(() => statement.finalize()),
  });

  return {
    execAsync: (sql) => later().then(() => db.exec(sql)),
    prepareAsync: (sql) => later().then(() => asLibraryStatement(db.prepare(sql))),
    getAllAsync: (sql, values) => later().then(() => rowsOf(db.all(sql, bound(values)))),
    closeAsync: () => later().then(() => db.close()),
  };
}
