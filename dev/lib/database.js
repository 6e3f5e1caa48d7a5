import { createPool } from "@oranota/server/src/libs/database.js";
import pg from "pg";

const NO_SUCH_DATABASE = "3D000";

export const databaseName = (url) => new pg.Client(url).database;

function execute(url, sql) {
  const pool = createPool(url);
  return pool.query(sql).finally(() => pool.end());
}

async function createIfMissing(url) {
  try {
    await execute(url, "SELECT");
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await execute(
      Object.assign(new URL(url), { pathname: "postgres" }).href,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName(url))} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export const prepareDatabase = (url) =>
  createIfMissing(url).catch((cause) => {
    throw new Error(
      `PostgreSQL cannot be used (${cause.message || cause.code}): start it, or set DATABASE_URL to an address like postgres://user:password@localhost:5432/oranota_dev.`,
      { cause },
    );
  });
