import fs from "node:fs";
import path from "node:path";
import { rows, transaction } from "@oranota/server/src/libs/database.js";

/** Copies every table, and gives the function that puts the database back to that state. */
export async function backUpDatabase(pool) {
  // In the order of their creation, which is one that the foreign keys allow.
  const tables = await rows(
    pool,
    "SELECT relname AS name FROM pg_class WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace ORDER BY oid",
  );
  const names = tables.map(({ name }) => name);
  const [copy] = await rows(
    pool,
    `SELECT ${names.map((name) => `array(SELECT t FROM ${name} t)::text AS ${name}`)}`,
  );
  return () =>
    transaction(pool, async (db) => {
      await db.query(
        names
          .toReversed()
          .map((name) => `DELETE FROM ${name};`)
          .join(""),
      );
      for (const name of names)
        await db.query(`INSERT INTO ${name} SELECT * FROM unnest($1::${name}[])`, [copy[name]]);
    });
}

/** The same for a folder. */
export function backUpFolder(folder) {
  const copies = fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((file) => [file, fs.readFileSync(file)]);
  return () => {
    fs.rmSync(folder, { recursive: true });
    fs.mkdirSync(folder);
    for (const [file, bytes] of copies) {
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, bytes);
    }
  };
}
