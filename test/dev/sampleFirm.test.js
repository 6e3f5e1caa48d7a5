import assert from "node:assert/strict";
import { test } from "node:test";
import { NEWCOMER, OFFICE, PASSWORD } from "@oranota/dev/logins.js";
import { provideSampleFirm } from "@oranota/dev/sampleFirm/provide.js";
import { caller, createFirm, insisting } from "../support/firm.js";
import { startServer } from "../support/server.js";

test("the sample firm comes whole or not at all", async (t) => {
  const { url, pool, settings, close } = await startServer();
  t.after(close);
  await pool.query("ALTER TABLE contacts ADD CONSTRAINT fault CHECK (false)");
  await assert.rejects(provideSampleFirm(settings), /contacts/);
  assert.equal((await pool.query("SELECT FROM organizations")).rowCount, 0);

  await pool.query("ALTER TABLE contacts DROP CONSTRAINT fault");
  assert.equal(await provideSampleFirm(settings), true);
  async function reportsAt(path, { email }) {
    const { accessToken } = await insisting(caller(url))("POST", "/auth/login", {
      email,
      password: PASSWORD,
    });
    return (await insisting(caller(url, accessToken))("GET", path)).reports;
  }
  assert.deepEqual(await reportsAt("/reports", NEWCOMER), []);
  const features = (await reportsAt("/admin/reports", OFFICE)).flatMap(
    ({ type, status, attachments }) => [
      type,
      status,
      ...attachments.flatMap(({ kind, uploadState }) => [kind, uploadState]),
    ],
  );
  assert.equal(
    [...new Set(features)].sort().join(" "),
    "assembly photo reviewed signature submitted uploaded voice worktime",
  );
});

test("a database that holds another firm gets no test logins", async (t) => {
  const server = await startServer();
  t.after(server.close);
  await createFirm(server);
  assert.equal(await provideSampleFirm(server.settings), false);
});
