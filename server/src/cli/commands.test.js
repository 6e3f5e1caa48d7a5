import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { caller, codeIn, createFirm, insisting } from "@oranota/test/support/firm.js";
import { startServer } from "@oranota/test/support/server.js";

const server = await startServer();
after(() => server.close());

const run = (file, ...options) =>
  promisify(execFile)(process.execPath, [fileURLToPath(import.meta.resolve(file)), ...options], {
    env: { ...process.env, DATABASE_URL: server.database.url, PUBLIC_URL: server.url },
  });

async function follow({ stdout }) {
  const link = { code: codeIn(stdout), password: "long enough" };
  return (await insisting(caller(server.url))("POST", "/auth/accept-invitation", link)).user;
}

test("create-org prints the first admin's link, and makes no firm for a taken address", async () => {
  const create = () =>
    run("./createOrg.js", "--name", "Dach & Co", "--email", "Eva@Dach.example", "--language", "DE");
  const { role, email, orgName, orgLanguage } = await follow(await create());
  assert.deepEqual(
    [role, email, orgName, orgLanguage],
    ["admin", "eva@dach.example", "Dach & Co", "de"],
  );

  await assert.rejects(create(), { code: 1, stderr: /already has an account/ });
  assert.equal(
    (await server.pool.query("SELECT FROM organizations WHERE name = 'Dach & Co'")).rowCount,
    1,
  );
});

test("a command names each wrong option, and says how it is used", () =>
  assert.rejects(run("./createOrg.js", "--email", "eva", "--language", "nl"), {
    code: 1,
    stderr: /--name: .*\n--email: “eva” is not.*\n--language: .*\nUsage: npm run create-org/,
  }));

test("regain-admin turns any account into an active admin, with no mail server", async () => {
  const { admin, worker } = await createFirm(server);
  await admin.must("PATCH", `/users/${worker.id}`, { active: false });
  const { id, role, active } = await follow(await run("./regainAdmin.js", "--email", worker.email));
  assert.deepEqual([id, role, active], [worker.id, "admin", true]);
});
