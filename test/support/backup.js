import fs from "node:fs";
import { rows, transaction } from "@oranota/server/src/libs/database.js";
import { scratchFolder } from "./folders.js";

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
  const copy = scratchFolder();
  fs.cpSync(folder, copy, { recursive: true });
  return () => {
    fs.rmSync(folder, { recursive: true });
    fs.cpSync(copy, folder, { recursive: true });
  };
}
