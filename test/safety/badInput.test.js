import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { ERROR_STATUS, LIMITS } from "@oranota/domain";
import fc from "fast-check";
import { refusalOf } from "../support/firm.js";
import { draftBody, listing, sampleEntry, sampleFile, sliceForm } from "../support/samples.js";
import { startServer } from "../support/server.js";
import { brokenRequests } from "./brokenRequests.js";
import { firmWithRoutes } from "./routes.js";

const seed = Number(process.env.SEED ?? 1);
const runs = Number(process.env.RUNS ?? 60);
// More for the route with the most fields, fewer for those that are slow to succeed.
const SHARES = {
  "PUT /reports/:id": 6,
  "POST /me/password": 0.25,
  "GET /reports/:id/pdf": 0.2,
  "GET /admin/times.pdf": 0.2,
};

const server = await startServer();
after(() => server.close());
const { routes, worker, project } = await firmWithRoutes(server);

/** What is stored already would be answered as a repeat, unread. So these get a new target each time. */
const RENEWED = {
  "PUT /projects/:id": async () => ({ params: { id: randomUUID() } }),
  "PUT /reports/:id": async () => ({ params: { id: randomUUID() } }),
  async "POST /reports/:id/attachments"() {
    const photo = sampleFile("photo", 2000);
    const listed = listing(photo);
    const params = await worker.must(
      "PUT",
      `/reports/${randomUUID()}`,
      draftBody(project.id, { attachments: [listed] }),
    );
    return { params, body: sliceForm(listed.id, photo.bytes) };
  },
};

let callers = 0;

for (const [index, route] of routes.entries()) {
  test(
    `bad input to ${route.name} is taken or refused, and never breaks it`,
    { timeout: 120_000 },
    async () => {
      const numRuns = Math.ceil(runs * (SHARES[route.name] ?? 1));
      for (const breakUp of fc.sample(brokenRequests, { seed: seed * 1000 + index, numRuns })) {
        const request = await breakUp({ ...route, ...(await RENEWED[route.name]?.()) });
        const { statusCode, headers, body } = await server.app.inject({
          ...request,
          headers: { authorization: `Bearer ${route.rightful.accessToken}`, ...request.headers },
          // Each from an address of its own, or the throttle would answer in the route's place.
          remoteAddress: `2001:db8:${(callers++).toString(16)}::1`,
        });
        if (statusCode < 400) continue;
        const which = `${statusCode} ${body} for ${JSON.stringify({ ...request, payload: String(request.payload) })}`;
        assert.ok(statusCode < 500, which);
        assert.match(String(headers["content-type"]), /^application\/json/, which);
        assert.equal(ERROR_STATUS[JSON.parse(body).error.code], statusCode, which);
      }
    },
  );
}

test("input at a stated limit is taken whole, and input past it is refused by name", async () => {
  const put = (fields) =>
    worker.call("PUT", `/reports/${randomUUID()}`, draftBody(project.id, fields));
  const entries = (length) =>
    Array.from({ length }, () => sampleEntry({ activity: "ż".repeat(LIMITS.activity) }));
  const largest = { description: "ż".repeat(LIMITS.description), entries: entries(LIMITS.entries) };
  assert.equal((await put(largest)).body.description, largest.description);

  const { body } = await put({
    description: `${largest.description}.`,
    entries: entries(LIMITS.entries + 1),
  });
  assert.deepEqual(
    body.error.details.fields.map(({ path }) => path),
    ["description", "entries"],
  );
  assert.equal(await refusalOf(put({ description: "x".repeat(2 * 1024 * 1024) })), "TOO_LARGE");
  assert.equal(
    await refusalOf(worker.call("GET", `/reports?since=${"1".repeat(20_000)}`)),
    "TOO_LARGE",
  );
});
