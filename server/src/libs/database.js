import { userInfo } from "node:os";
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import pg from "pg";

// As psql does. pg itself only looks at $USER, which a service or a container often lacks.
pg.defaults.user ??= userInfo().username;
// pg would turn a work date into local midnight, which prints as the day before.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);

// A lost connection also fails the query that uses it. With no listener it would end the process.
const leaveToQueries = () => {};

const statementNames = new Map();

/**
 * Names each statement that has values, so that a connection parses and plans it only once. That
 * is most of what a report's write would cost PostgreSQL.
 */
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    if (typeof text !== "string" || !values) return super.query(text, values, callback);
    if (!statementNames.has(text)) statementNames.set(text, `oranota_${statementNames.size}`);
    return super.query({ name: statementNames.get(text), text }, values, callback);
  }
}

/** For a statement whose best plan depends on its values. */
export const plannedAnew = (text) => ({ text });

const POOL_OPTIONS = { Client: PreparingClient, connectionTimeoutMillis: 10_000 };

export function createPool(databaseUrl, options) {
  return new pg.Pool({ connectionString: databaseUrl, ...POOL_OPTIONS, ...options })
    .on("error", leaveToQueries)
    .on("connect", (client) => client.on("error", leaveToQueries));
}

/** Runs `work` with a client inside one transaction, and gives its result. */
export async function transaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    await client.query("ROLLBACK").then(() => client.release(), client.release);
    throw error;
  }
}

export const rows = async (db, sql, values) => (await db.query(sql, values)).rows;

export const firstRow = async (db, sql, values) => (await rows(db, sql, values))[0] ?? null;

export async function migrate(pool) {
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
      direction: "up",
      migrationsTable: "migrations",
      advisoryLockMode: "wait",
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
}
