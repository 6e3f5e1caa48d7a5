import { randomBytes } from "node:crypto";
import { createPool } from "@oranota/server/src/libs/database.js";

/** The address of a database on the PostgreSQL server that DATABASE_URL names. */
export function databaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL || "postgres://127.0.0.1");
  url.pathname = name;
  return url.href;
}

export async function administer(sql, values) {
  const pool = createPool(databaseUrl("postgres"));
  return pool.query(sql, values).finally(() => pool.end());
}

export async function createThrowawayDatabase() {
  const name = `oranota_test_${randomBytes(6).toString("hex")}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    name,
    url: databaseUrl(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
