// It needs no browser, but stands among the tests that run on the built app.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { FIRM_NAME, OFFICE, PASSWORD } from "@oranota/dev/logins.js";
import { FIXED_TOKEN } from "../standIn/signIn.js";
import { caller, refusalOf } from "../support/firm.js";
import { startServer } from "../support/server.js";

const DEV_ONLY = [
  PASSWORD,
  OFFICE.email.split("@")[1],
  FIRM_NAME,
  FIXED_TOKEN,
  "@oranota/dev",
  "@oranota/test",
];
// The phone bundles are made of the same sources.
const RELEASED = ["app/dist", "app/src", "client", "domain", "server"];

test("the built app and the release's sources hold no test login and no stand-in", () => {
  for (const folder of RELEASED) {
    const root = new URL(`../../${folder}/`, import.meta.url);
    const files = readdirSync(root, { recursive: true }).filter((file) =>
      /(?<!\.test)\.(js|json|html|sql)$/.test(file),
    );
    assert.ok(files.length > 0, folder);
    for (const file of files) {
      const content = readFileSync(new URL(file, root), "utf8");
      for (const text of DEV_ONLY)
        assert.ok(!content.includes(text), `${folder}/${file} holds ${text}`);
    }
  }
});

test("a new server has no user, and takes neither the test login nor the fixed token", async (t) => {
  const { url, pool, close } = await startServer();
  t.after(close);
  assert.equal((await pool.query("SELECT FROM users")).rowCount, 0);
  const signIn = caller(url)("POST", "/auth/login", { email: OFFICE.email, password: PASSWORD });
  assert.equal(await refusalOf(signIn), "WRONG_CREDENTIALS");
  assert.equal(await refusalOf(caller(url, FIXED_TOKEN)("GET", "/reports")), "NOT_SIGNED_IN");
});
