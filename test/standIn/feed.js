import { randomUUID } from "node:crypto";

/** Rows by id, each with the stamp of its last change. A stamp is a position and a random part. */
export function createFeed() {
  const rows = new Map();
  const stamps = ["0"];
  return {
    get: (id) => rows.get(id) ?? null,

    ids: () => [...rows.keys()].sort(),

    put(row) {
      stamps.push(`${stamps.length}.${randomUUID().slice(-12)}`);
      return rows.set(row.id, { ...row, stamp: stamps.at(-1) }).get(row.id);
    },

    since(cursor) {
      const position = stamps.indexOf(cursor);
      const changed = [...rows.values()].filter(({ stamp }) => parseInt(stamp) > position);
      return { cursor: stamps.at(-1), hasMore: false, full: position < 0, changed };
    },
  };
}
