// A device's services under Node: real SQLite and real files, in a folder that outlasts a "restart".
import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { createEmitter, createObservable, createRuntime } from "@oranota/client";
import sqlite from "node-sqlite3-wasm";
import { scratchFolder } from "./folders.js";

const remove = (file) => fs.rmSync(file, { recursive: true, force: true });

const databasesIn = (folder) => ({
  async open(name) {
    const file = path.join(folder, `${name}.db`);
    // This engine locks with a folder, which a killed app leaves behind.
    remove(`${file}.lock`);
    const db = new sqlite.Database(file);
    // It has no shared memory either, and without that a write-ahead log needs this.
    db.exec("PRAGMA locking_mode = EXCLUSIVE");
    return {
      exec: async (sql) => db.exec(sql),
      run: async (sql, values) => db.run(sql, values),
      all: async (sql, values) => db.all(sql, values),
      close: async () => db.close(),
    };
  },
  remove: async (name) =>
    ["db-wal", "db"].forEach((ending) => remove(path.join(folder, `${name}.${ending}`))),
});

const filesIn = (folder) => (workspace) => {
  const at = (file = "") => path.join(folder, workspace, file);
  return {
    async write(file, bytes) {
      fs.mkdirSync(at(), { recursive: true });
      fs.writeFileSync(at(file), bytes);
    },
    async read(file, offset = 0, length) {
      if (!fs.existsSync(at(file))) return null;
      const bytes = new Uint8Array(length ?? fs.statSync(at(file)).size - offset);
      const descriptor = fs.openSync(at(file));
      const count = fs.readSync(descriptor, bytes, { position: offset });
      fs.closeSync(descriptor);
      return bytes.subarray(0, count);
    },
    exists: async (file) => fs.existsSync(at(file)),
    list: async () => (fs.existsSync(at()) ? fs.readdirSync(at()) : []),
    remove: async (file) => remove(at(file)),
    removeAll: async () => remove(at()),
    link: async (file) => ({ uri: pathToFileURL(at(file)).href, release() {} }),
  };
};

function valuesIn(folder, kind) {
  const at = (key) => path.join(folder, `${kind}-${key}`);
  return {
    get: async (key) => (fs.existsSync(at(key)) ? fs.readFileSync(at(key), "utf8") : null),
    set: async (key, text) => fs.writeFileSync(at(key), text),
    remove: async (key) => remove(at(key)),
  };
}

export function switchableNetwork() {
  const state = createObservable({ isConnected: true });
  return {
    set: (isConnected) => state.set({ isConnected }),
    subscribe(listener) {
      listener(state.get().isConnected);
      return state.subscribe(({ isConnected }) => listener(isConnected));
    },
  };
}

/** `network.set(false)` only tells the app that there is no network; it cuts no request. */
export const nodeServices = (address, folder = scratchFolder()) => ({
  server: { address, usesCookie: false },
  databases: databasesIn(folder),
  files: filesIn(folder),
  preferences: valuesIn(folder, "preference"),
  secrets: valuesIn(folder, "secret"),
  crypto: {
    uuid: () => randomUUID(),
    sha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
  },
  network: switchableNetwork(),
  lifecycle: createEmitter(),
  http: { proxy: false },
});

/** Starts the client, signs `person` in unless somebody is, and waits for the first sync. */
export async function startDevice(services, person) {
  const { session } = createRuntime(services);
  await session.start();
  if (person && !session.state.get().workspace)
    await session.signIn({ email: person.email, password: person.password });
  const { workspace } = session.state.get();
  await workspace?.sync?.whenIdle();
  return { session, workspace };
}
