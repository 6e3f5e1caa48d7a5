// A take is a recording that is not yet a voice note. Each unbroken stretch of it is a segment.
import { onStorage } from "./database.js";

/** A segment lies in the workspace's folder as numbered parts. */
export const partPath = (name, index) => `${name}~${String(index).padStart(4, "0")}`;

/** The name that a row has for a file: a part's is its segment's. */
export const withoutPartNumber = (path) => path.split("~")[0];

export const listTakes = (db, reportId = null) =>
  db.all(
    `SELECT take_id AS id, report_id AS reportId FROM segments WHERE ?1 IS NULL OR report_id = ?1
     GROUP BY take_id ORDER BY min(rowid)`,
    [reportId],
  );

export async function forgetSegments(tx, segments) {
  for (const { name } of segments) await tx.run("DELETE FROM segments WHERE name = ?", [name]);
  tx.announce("reports");
}

export function createTakes({ db, files }) {
  const partsOf = async (name) =>
    (await files.list()).filter((path) => withoutPartNumber(path) === name).sort();

  return {
    list: (reportId) => listTakes(db, reportId),

    addSegment: ({ id, reportId }, name) =>
      db.write((tx) => {
        tx.announce("reports");
        return tx.run("INSERT INTO segments (name, take_id, report_id) VALUES (?, ?, ?)", [
          name,
          id,
          reportId,
        ]);
      }),

    noteMeasures: ({ name, seconds, levels }) =>
      db.write((tx) =>
        tx.run("UPDATE segments SET seconds = ?, levels = ? WHERE name = ?", [
          seconds,
          JSON.stringify(levels),
          name,
        ]),
      ),

    async segmentsOf({ id }) {
      const rows = await db.all(
        "SELECT name, seconds, levels FROM segments WHERE take_id = ? ORDER BY rowid",
        [id],
      );
      return rows.map((row) => ({ ...row, levels: JSON.parse(row.levels) }));
    },

    readParts: ({ name }) =>
      onStorage(async () => Promise.all((await partsOf(name)).map((path) => files.read(path)))),

    /** Only for forgotten segments. What it cannot remove, the next start does. */
    async removeParts(segments) {
      for (const { name } of segments) {
        for (const path of await partsOf(name)) await files.remove(path);
      }
    },
  };
}
