import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import http from "node:http";
import { test } from "node:test";
import { createFirm } from "../support/firm.js";
import { draftBody, listing, sampleFile, sliceForm } from "../support/samples.js";
import { startServerProcess } from "../support/serverProcess.js";
import { until } from "../support/until.js";

test("a half-open upload does not hold up a stop, and goes on after the next start", async (t) => {
  const server = await startServerProcess();
  t.after(server.close);
  const { worker, project } = await createFirm(server);
  const photo = sampleFile("photo", 100_000);
  const listed = listing(photo);
  const { id } = await worker.must(
    "PUT",
    `/reports/${randomUUID()}`,
    draftBody(project.id, { attachments: [listed] }),
  );
  const path = `/reports/${id}/attachments`;
  const held = async () => (await worker.must("GET", `${path}/${listed.id}`)).receivedBytes;

  const form = new Response(sliceForm(listed.id, photo.bytes));
  const headers = {
    ...Object.fromEntries(form.headers),
    authorization: `Bearer ${worker.accessToken}`,
  };
  const upload = http.request(server.url + path, { method: "POST", headers }).on("error", () => {});
  upload.write(Buffer.from(await form.arrayBuffer(), 0, 50_000));
  await until(held);

  assert.equal(await server.kill("SIGTERM"), 0);
  await server.start();
  const offset = await held();
  assert.ok(offset > 0);
  const rest = sliceForm(listed.id, photo.bytes.subarray(offset), offset);
  assert.equal((await worker.must("POST", path, rest)).uploadState, "uploaded");
});
