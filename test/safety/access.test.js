import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { isApiPath } from "@oranota/dev-app/forwarding.js";
import { ERROR_STATUS } from "@oranota/domain";
import { buildApp } from "@oranota/server/src/app.js";
import { caller, createFirm, refusalOf } from "../support/firm.js";
import { pdfText } from "../support/pdf.js";
import { startServer } from "../support/server.js";
import { firmWithRoutes, pathOf, SECRET } from "./routes.js";

const server = await startServer();
after(() => server.close());
const { routes, admin, addUser } = await firmWithRoutes(server);
const guarded = routes.filter(({ access }) => access !== "public");

const ask = ({ accessToken }, route) =>
  caller(server.url, accessToken)(route.method, pathOf(route), route.body);

/** Tries every guarded route. It must be refused with `codeFor(route)`, or else show nothing of the firm. */
async function walkAs(person, codeFor) {
  const changes = async () => (await server.pool.query("SELECT FROM feed_steps")).rowCount;
  const before = await changes();
  for (const route of guarded) {
    const answer = await ask(person, route);
    if (codeFor(route)) {
      assert.equal(answer.status, ERROR_STATUS[codeFor(route)], route.name);
      assert.equal(await refusalOf(answer), codeFor(route), route.name);
    }
    assert.doesNotMatch(
      await textOf(answer),
      new RegExp(`${SECRET}|"totalMinutes":[^0]`),
      route.name,
    );
  }
  assert.equal(await changes(), before);
}

function textOf({ headers, body }) {
  if (headers.get("content-type") === "application/pdf") return pdfText(body);
  return Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
}

test("every registered route is known to these tests, to the docs and to npm run dev", async () => {
  const app = buildApp({ publicUrl: server.url });
  const registered = [];
  app.addHook(
    "onRoute",
    ({ method, url }) => method !== "HEAD" && registered.push(`${method} ${url}`),
  );
  await app.ready();
  assert.deepEqual(registered.sort(), routes.map(({ name }) => name).sort());

  const docs = readFileSync(new URL("../../docs/api.md", import.meta.url), "utf8");
  for (const name of [...registered, ...Object.keys(ERROR_STATUS)])
    assert.ok(docs.includes(`\`${name}\``), `docs/api.md lacks ${name}`);
  for (const { pattern } of routes) assert.ok(isApiPath(pattern), pattern);
});

test("nobody gets in without a token, or with a refresh token in its place", async () => {
  await walkAs({}, () => "NOT_SIGNED_IN");
  await walkAs({ accessToken: admin.refreshToken }, () => "NOT_SIGNED_IN");
});

test("a deactivated admin gets in nowhere", async () => {
  const former = await addUser({ role: "admin" });
  await admin.must("PATCH", `/users/${former.id}`, { active: false });
  await walkAs(former, () => "NOT_SIGNED_IN");
});

test("another worker reaches neither a colleague's work nor the office", async () =>
  walkAs(await addUser(), ({ access }) => ({ owner: "NOT_FOUND", admin: "ADMIN_ONLY" })[access]));

test("another firm's admin finds nothing of this firm", async () => {
  const other = await createFirm(server);
  await walkAs(other.admin, ({ params }) => params && "NOT_FOUND");
});

test("the same requests succeed for those whom they are meant for", async () => {
  for (const route of (await firmWithRoutes(server)).routes) {
    const { status } = await ask(route.rightful, route);
    assert.ok(status < 300, `${route.name}: ${status}`);
  }
});
