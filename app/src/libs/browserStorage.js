import { openDB } from "idb";

let opening = null;

export function browserStorage() {
  opening ??= openDB("oranota", 1, {
    upgrade(db) {
      db.createObjectStore("preferences");
      db.createObjectStore("files");
    },
    terminated: () => (opening = null),
  });
  return opening;
}

/** Resolves once `change(store)` is on the disk. localStorage promises no such thing. */
export async function writeDurably(storeName, change) {
  const tx = (await browserStorage()).transaction(storeName, "readwrite", { durability: "strict" });
  await Promise.all([change(tx.store), tx.done]);
}
