import { buildApp } from "@oranota/server/src/app.js";
import { createPool, firstRow, migrate, transaction } from "@oranota/server/src/libs/database.js";
import { createMediaStore } from "@oranota/server/src/libs/mediaStore.js";
import { OFFICE } from "../logins.js";
import { fillFirm } from "./firm.js";

/** A pool whose every transaction is part of the one that `db` has open. */
function poolWithin(db) {
  let last = Promise.resolve();
  const query = (sql, values) =>
    (last = last.then(() =>
      ["BEGIN", "COMMIT", "ROLLBACK"].includes(sql) ? null : db.query(sql, values),
    ));
  return { query, connect: async () => ({ query, release() {} }) };
}

/** Runs a server of its own, with a clock that can be put back and no mail. */
async function addSampleFirm(db, { mediaDir, publicUrl }) {
  const clock = { time: new Date(), now: () => clock.time };
  const mailer = { send: async () => {} };
  const services = {
    pool: poolWithin(db),
    media: createMediaStore(mediaDir),
    mailer,
    clock,
    publicUrl,
  };
  const app = buildApp(services);
  try {
    await fillFirm({ ...services, url: await app.listen({ host: "127.0.0.1", port: 0 }) });
  } finally {
    await app.close();
  }
}

/** Gives a database without firms the sample firm, whole or not at all. Says whether it has it. */
export async function provideSampleFirm(settings) {
  const pool = createPool(settings.databaseUrl);
  try {
    await migrate(pool);
    if (!(await firstRow(pool, "SELECT id FROM organizations LIMIT 1"))) {
      console.log("Adding the sample firm…");
      await transaction(pool, (db) => addSampleFirm(db, settings));
    }
    return Boolean(await firstRow(pool, "SELECT id FROM users WHERE email = $1", [OFFICE.email]));
  } finally {
    await pool.end();
  }
}
