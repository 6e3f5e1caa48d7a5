// What a device keeps while its app is not running: SQLite databases, files and settings, all in memory.
import sqlite from "node-sqlite3-wasm";

function openConnection() {
  const db = new sqlite.Database();
  const statements = new Map();
  function all(sql, values) {
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    return statements.get(sql).all(values);
  }
  return {
    all,
    exec: (sql) => db.exec(sql),
    rollBack: () => db.inTransaction && db.exec("ROLLBACK"),
    destroy() {
      statements.forEach((statement) => statement.finalize());
      db.close();
    },
  };
}

const needsRoom = (sql) => !/^\s*(SELECT|PRAGMA|BEGIN|ROLLBACK)/.test(sql);

/** It has room for the one account of a run. `onWipe` is called when that account's database goes. */
export function createDisk(onWipe) {
  const files = new Map();
  const preferences = new Map();
  const secrets = new Map();
  let connection = null;

  function destroy() {
    connection?.destroy();
    connection = null;
  }

  /** Every access goes through `step(work, needsRoom)`, which may fail or never return. */
  function services(step) {
    const values = (map) => ({
      get: (key) => step(() => map.get(key) ?? null),
      set: (key, text) => step(() => void map.set(key, text), true),
      remove: (key) => step(() => void map.delete(key)),
    });
    const all = (sql, values) => step(() => connection.all(sql, values), needsRoom(sql));
    const exec = (sql) => step(() => connection.exec(sql), needsRoom(sql));

    return {
      preferences: values(preferences),
      secrets: values(secrets),
      databases: {
        open: () =>
          step(() => {
            connection ??= openConnection();
            return { exec, all, run: all, close: () => step(connection.rollBack) };
          }),
        remove: () =>
          step(() => {
            destroy();
            onWipe();
          }),
      },
      files: () => ({
        async write(path, bytes) {
          await step(() => files.set(path, bytes.subarray(0, bytes.length / 2)), true);
          await step(() => files.set(path, bytes), true);
        },
        read: (path, offset = 0, length = Infinity) =>
          step(() => files.get(path)?.subarray(offset, offset + length) ?? null),
        exists: (path) => step(() => files.has(path)),
        list: () => step(() => [...files.keys()]),
        remove: (path) => step(() => void files.delete(path)),
        removeAll: () => step(() => files.clear()),
      }),
    };
  }

  return { files, services, destroy, connection: () => connection };
}
