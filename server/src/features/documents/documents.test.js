import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { after, test } from "node:test";
import { LIMITS } from "@oranota/domain";
import { createFirm, refusalOf } from "@oranota/test/support/firm.js";
import { documentForm } from "@oranota/test/support/samples.js";
import { startServer } from "@oranota/test/support/server.js";

const server = await startServer();
after(() => server.close());
const { admin, worker, addUser, addProject } = await createFirm(server);

async function newProject() {
  const project = await addProject({ name: "Roof" }, [worker]);
  return { project, path: `/projects/${project.id}/documents` };
}

const filesNamed = (id) =>
  readdirSync(server.settings.mediaDir, { recursive: true }).filter((name) => name.includes(id));

test("a document reaches assigned users alone, and always as a download", async () => {
  const { project, path } = await newProject();
  const { cursor } = await worker.must("GET", "/projects");
  const page = {
    content: "<script>alert(1)</script>",
    fileName: "Łódź plan.html",
    type: "text/html",
  };
  await admin.must("POST", path, documentForm(page));

  const { projects } = await worker.must("GET", `/projects?since=${cursor}`);
  const [{ fileUrl, fileName, sizeBytes }] = projects[0].documents;
  assert.deepEqual([fileName, sizeBytes], [page.fileName, page.content.length]);
  const { headers, body } = await worker.call("GET", fileUrl);
  assert.equal(String(body), page.content);
  assert.match(
    headers.get("content-disposition"),
    /^attachment;.*%C5%81%C3%B3d%C5%BA%20plan\.html/,
  );
  assert.match(headers.get("content-security-policy"), /sandbox/);

  assert.equal(await refusalOf((await addUser()).call("GET", fileUrl)), "NOT_FOUND");
  await admin.must("PATCH", `/projects/${project.id}`, { assignedUserIds: [] });
  assert.equal(await refusalOf(worker.call("GET", fileUrl)), "NOT_FOUND");
});

test("an id that is used again, here or in another firm, leaves the first bytes alone", async () => {
  const { path } = await newProject();
  const id = randomUUID();
  await admin.must("POST", path, documentForm({ id, content: "first" }));
  const repeat = await admin.must("POST", path, documentForm({ id, content: "second" }));
  assert.equal(repeat.documents.length, 1);

  const other = await createFirm(server);
  const theirs = other.admin.call(
    "POST",
    `/projects/${other.project.id}/documents`,
    documentForm({ id }),
  );
  assert.equal(await refusalOf(theirs), "NOT_FOUND");
  assert.equal(String(await worker.must("GET", `/documents/${id}`)), "first");
});

test("a part of a document can be fetched, and one past its end is refused with the size", async () => {
  const { path } = await newProject();
  const { documents } = await admin.must("POST", path, documentForm({ content: "0123456789" }));
  const part = (range) => worker.call("GET", documents[0].fileUrl, undefined, { range });
  assert.equal(String((await part("bytes=7-")).body), "789");
  const beyond = await part("bytes=10-");
  assert.equal(await refusalOf(beyond), "RANGE_INVALID");
  assert.equal(beyond.headers.get("content-range"), "bytes */10");
});

test("25 MB are taken whole; one byte more, or none at all, leaves nothing behind", async () => {
  const { project, path } = await newProject();
  const id = randomUUID();
  const upload = (size) =>
    admin.call("POST", path, documentForm({ id, content: Buffer.alloc(size) }));
  assert.equal(await refusalOf(upload(LIMITS.documentBytes + 1)), "FILE_TOO_LARGE");
  assert.equal(await refusalOf(upload(LIMITS.documentBytes + 1_000_000)), "FILE_TOO_LARGE");
  assert.equal(await refusalOf(upload(0)), "INVALID_INPUT");
  assert.deepEqual((await admin.must("GET", `/projects/${project.id}`)).documents, []);
  assert.deepEqual(filesNamed(id), []);

  assert.equal((await upload(LIMITS.documentBytes)).status, 200);
  assert.equal((await worker.must("GET", `/documents/${id}`)).length, LIMITS.documentBytes);
});

test("a removed document goes from the devices and from the disk", async () => {
  const { path } = await newProject();
  const id = randomUUID();
  await admin.must("POST", path, documentForm({ id }));
  const { cursor } = await worker.must("GET", "/projects");
  await admin.must("DELETE", `/documents/${id}`);

  const { projects } = await worker.must("GET", `/projects?since=${cursor}`);
  assert.deepEqual(projects[0].documents, []);
  assert.deepEqual(filesNamed(id), []);
});
