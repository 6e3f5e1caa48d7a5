import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { brotliCompressSync } from "node:zlib";
import { caller, createFirm } from "../../../test/support/firm.js";
import { scratchFolder } from "../../../test/support/folders.js";
import { submitReport } from "../../../test/support/samples.js";
import { startServer } from "../../../test/support/server.js";

const BUNDLE = `index-${"0a".repeat(16)}.js`;
const FILES = {
  "index.html": "page",
  "sw.js": "worker",
  [BUNDLE]: "bundle",
  [`${BUNDLE}.br`]: brotliCompressSync("bundle"),
};

const webRoot = scratchFolder();
for (const [name, content] of Object.entries(FILES))
  writeFileSync(path.join(webRoot, name), content);
const server = await startServer({ webRoot });
after(() => server.close());
const get = (url, headers) => caller(server.url)("GET", url, undefined, headers);

test("every address of the app gives the page, under its policy", async () => {
  for (const url of ["/", "/app", "/app/reports/1", "/app/invite?code=a.b"]) {
    const { body, headers } = await get(url);
    assert.equal(String(body), "page");
    assert.equal(headers.get("cache-control"), "no-cache");
    assert.equal(headers.get("referrer-policy"), "no-referrer");
    assert.match(headers.get("content-security-policy"), /^default-src 'self';.*ancestors 'none'/);
  }
});

test("only a file with a hash in its name may be kept unasked", async () => {
  const { body, headers } = await get(`/${BUNDLE}`, { "accept-encoding": "gzip, br" });
  assert.equal(String(body), "bundle");
  assert.equal(headers.get("content-encoding"), "br");
  assert.match(headers.get("vary"), /accept-encoding/i);
  assert.match(headers.get("cache-control"), /immutable/);
  assert.equal((await get("/sw.js")).headers.get("cache-control"), "no-cache");
});

test("a chunk of an older version is refused, and the refusal is not kept", async () => {
  const { status, body, headers } = await get(`/index-${"1b".repeat(16)}.js`);
  assert.deepEqual([status, body.error.code], [404, "NOT_FOUND"]);
  assert.equal(headers.get("cache-control"), "no-store");
});

test("the interface's answers are never kept or sniffed, and its files never run", async () => {
  const { worker, project } = await createFirm(server);
  const { attachments } = await submitReport(worker, project.id);
  const json = await worker.call("GET", "/projects");
  const file = await worker.call("GET", attachments[0].remoteUrl);
  for (const { status, headers } of [json, file]) {
    assert.equal(status, 200);
    assert.equal(headers.get("cache-control"), "no-store");
    assert.equal(headers.get("x-content-type-options"), "nosniff");
  }
  assert.equal(json.headers.get("content-security-policy"), null);
  assert.match(file.headers.get("content-security-policy"), /sandbox/);
});

test("without a build the interface works, and the page says what to do", async (t) => {
  const bare = await startServer({ webRoot: path.join(webRoot, "missing") });
  t.after(() => bare.close());
  const { status, body } = await caller(bare.url)("GET", "/");
  assert.equal(status, 503);
  assert.match(String(body), /npm run build/);
  assert.equal((await caller(bare.url)("GET", "/health")).status, 200);
});
