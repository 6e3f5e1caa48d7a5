import assert from "node:assert/strict";
import { after, test } from "node:test";
import { transaction } from "@oranota/server/src/libs/database.js";
import { caller, codeIn, createFirm, newAddress } from "../support/firm.js";
import { startServer } from "../support/server.js";

const server = await startServer({ environment: { TRUST_PROXY: "true" } });
after(() => server.close());
const { admin, worker } = await createFirm(server);
const rightly = ({ email, password }) => ({ email, password });

/** Posts as a proxy would for a caller at `ip`, who claims another address each time. */
const postFrom = (ip) => (route, body) =>
  caller(server.url)("POST", `/auth/${route}`, body, {
    "x-forwarded-for": `10.0.0.${claims++ % 250}, ${ip}`,
  });
let claims = 0;

/** Makes `times` calls at once, and counts the answers by their status. */
async function tally(times, call) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, call)))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test("ten wrong passwords stop that caller for that account, for a while, and nobody else", async (t) => {
  const [stranger, elsewhere] = [postFrom("192.0.2.1"), postFrom("192.0.2.2")];
  const guess = () => stranger("login", { email: worker.email, password: "a guess" });
  assert.deepEqual(await tally(30, guess), { 401: 10, 429: 20 });
  const { status, headers } = await stranger("login", rightly(worker));
  assert.equal(status, 429);

  for (let round = 0; round < 10; round++) await tally(50, guess);
  assert.equal((await elsewhere("login", rightly(worker))).status, 200);
  assert.equal((await stranger("login", rightly(admin))).status, 200);
  assert.equal((await stranger("refresh", { refreshToken: worker.refreshToken })).status, 200);

  t.mock.timers.enable({ apis: ["Date"], now: Date.now() + headers.get("retry-after") * 1000 });
  assert.equal((await stranger("login", rightly(worker))).status, 200);
});

test("right passwords use nothing up", async () => {
  for (let count = 0; count < 12; count++)
    assert.equal((await postFrom("192.0.2.3")("login", rightly(worker))).status, 200);
});

test("a whole IPv6 network counts as one caller", async () => {
  const guess = (_, host) =>
    postFrom(`2001:db8::${host}`)("login", { email: admin.email, password: "a guess" });
  assert.deepEqual(await tally(11, guess), { 401: 10, 429: 1 });
});

test("wrong links are throttled, and a right one passes all the same", async () => {
  const post = postFrom("192.0.2.4");
  const { invitationUrl } = await admin.must("POST", "/users", {
    email: newAddress(),
    displayName: "Eva",
    role: "worker",
  });
  const accept = (code) => post("accept-invitation", { code, password: "long enough" });
  assert.deepEqual(await tally(15, () => post("invitation", { code: "a guess" })), { 422: 15 });
  assert.deepEqual(await tally(15, () => accept("a guess")), { 422: 5, 429: 10 });
  assert.equal((await accept(codeIn(invitationUrl))).status, 200);
});

test("an address with an account gets the same answers as one without", async () => {
  const post = postFrom("192.0.2.5");
  const answersFor = async (email) => [
    (await post("login", { email, password: "a guess" })).body,
    (await post("forgot-password", { email })).body,
    await tally(10, () => post("login", { email, password: "a guess" })),
    await tally(10, () => post("forgot-password", { email })),
  ];
  const known = await answersFor(worker.email);
  assert.deepEqual(await answersFor(newAddress()), known);
  assert.deepEqual(known.at(-1), { 200: 9, 429: 1 });
});

test(
  "Forgot password answers before it knows whether there is an account",
  { timeout: 60_000 },
  () =>
    transaction(server.pool, async (db) => {
      await db.query("LOCK TABLE users");
      assert.equal(
        (await postFrom("192.0.2.6")("forgot-password", { email: admin.email })).status,
        200,
      );
    }),
);
