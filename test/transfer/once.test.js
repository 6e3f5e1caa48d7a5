import assert from "node:assert/strict";
import { test } from "node:test";
import { getAdapter } from "axios";
import { sampleFile } from "../support/samples.js";
import { editReport, writeAndSubmit, writeDraft } from "../support/work.js";
import { CUT, refusal } from "./gateway.js";
import { MAIL, MINUTE, PUT_REPORT, SECOND, transferRig, UPLOAD } from "./rig.js";

const setUp = transferRig();
const photos = (count) => Array.from({ length: count }, () => sampleFile("photo"));
const loseAnswer = (pass) => pass().then(() => CUT);

test("Lost acknowledgement: one report, one photo, one mail, and no conflict", async (t) => {
  const { phone, project, atServer, assertDelivered } = await setUp(t);
  phone.goOffline();
  const id = await writeAndSubmit(phone.workspace, project.id, { files: photos(1) });
  await phone.workspace.mails.queue(id, MAIL);
  await phone.goOnline(
    [PUT_REPORT, loseAnswer, 1],
    [UPLOAD, loseAnswer, 2],
    [/emails$/, loseAnswer, 1],
  );

  assert.equal(await phone.badge(id), "synced");
  await assertDelivered(id, 2);
  assert.equal((await atServer(id)).emails.length, 1);
  assert.deepEqual(
    phone.gateway.seen(/^PUT|emails$/).map(({ status }) => status),
    [200, 200, 200, 200],
  );
});

test("Retry makes duplicates: Submit twice, Sync now and a failing photo count the hours once", async (t) => {
  const { phone, project, worker, assertDelivered } = await setUp(t);
  const files = photos(3);
  let failures = 0;
  phone.gateway.on(UPLOAD, (pass, { payload }) =>
    payload.includes(files[1].bytes) && failures++ < 3 ? refusal(503, "UNAVAILABLE") : pass(),
  );
  const id = await writeAndSubmit(phone.workspace, project.id, { files });
  await Promise.all([phone.workspace.reports.submit(id), phone.syncNow(), phone.syncNow()]);
  await phone.wait(13 * MINUTE);

  assert.equal(failures, 4);
  await assertDelivered(id, 4);
  const { reports } = await worker.must("GET", "/reports");
  assert.deepEqual(
    reports.map(({ totalMinutes }) => totalMinutes),
    [510],
  );
});

test("projects go first, then all hours, signatures, other files, and mails last", async (t) => {
  const { phone } = await setUp(t);
  const { workspace } = phone;
  phone.goOffline();
  const projectId = await workspace.projects.create({ name: "Roof repair" });
  const signature = sampleFile("signature");
  for (let count = 0; count < 3; count++) {
    await workspace.mails.queue(
      await writeAndSubmit(workspace, projectId, { files: photos(1), signature }),
      MAIL,
    );
  }
  // Requests run side by side and may overtake each other, so this notes the order in which they start.
  const started = [];
  const noteStart = (config) => {
    started.push({ line: config.url, payload: Buffer.from(config.data ?? "") });
    return getAdapter("http")(config);
  };
  phone.gateway.mend();
  await phone.open((services) => ({ ...services, http: { ...services.http, adapter: noteStart } }));

  const kindOf = ({ line, payload }) =>
    payload.includes(signature.bytes) ? "signature" : line.match(/[a-z]+s\b/g).at(-1);
  const order = ["reports", "signature", "attachments", "emails"].flatMap((kind) => [
    kind,
    kind,
    kind,
  ]);
  const writes = started.filter(({ payload }) => payload.length > 0);
  assert.deepEqual(writes.map(kindOf), ["projects", ...order]);
});

test("an edit made during a request stays pending, and an open draft goes every 30 s", async (t) => {
  const { phone, project, atServer } = await setUp(t);
  phone.goOffline();
  const id = await writeDraft(phone.workspace, project.id);
  await phone.goOnline([
    PUT_REPORT,
    (pass) => editReport(phone.workspace, id, { description: "Later" }).then(() => pass()),
    1,
  ]);
  await phone.wait(29 * SECOND);
  assert.equal(await phone.badge(id), "pending");
  assert.equal((await atServer(id)).description, "");

  await phone.wait(SECOND);
  assert.equal(await phone.badge(id), "synced");
  assert.equal((await atServer(id)).description, "Later");
});

test("a deleted draft stays deleted when its first request arrives late", async (t) => {
  const { phone, project, worker } = await setUp(t);
  let late;
  phone.gateway.on(PUT_REPORT, (pass) => (late = pass) && refusal(503, "UNAVAILABLE"), 1);
  const id = await writeDraft(phone.workspace, project.id);
  await phone.settle();
  await phone.workspace.reports.remove(id);
  await phone.settle();

  assert.equal((await late()).statusCode, 204);
  await phone.syncNow();
  assert.equal((await worker.call("GET", `/reports/${id}`)).status, 404);
  assert.deepEqual(await phone.workspace.reports.list(), []);
  assert.deepEqual(await phone.waiting(), []);
});

test("a repeated request from the field never undoes an admin's edit", async (t) => {
  const { phone, admin, atServer } = await setUp(t);
  const repeats = [];
  phone.gateway.on(/^(PUT|POST)/, (pass) => repeats.push(pass) && pass());
  const projectId = await phone.workspace.projects.create({ name: "roof" });
  const id = await writeAndSubmit(phone.workspace, projectId);
  await phone.settle();
  const change = { name: "Roof repair", status: "archived", assignedUserIds: [] };
  await admin.must("PATCH", `/projects/${projectId}`, change);
  await admin.must("POST", `/reports/${id}/review`);

  for (const repeat of repeats.slice()) assert.equal((await repeat()).statusCode, 200);
  await phone.syncNow();
  const { projects } = await admin.must("GET", "/projects");
  const { name, status, assignedUserIds } = projects.find((project) => project.id === projectId);
  assert.deepEqual({ name, status, assignedUserIds }, change);
  assert.equal((await atServer(id)).status, "reviewed");
  const onPhone = await phone.report(id);
  assert.deepEqual(
    [onPhone.status, onPhone.projectName, onPhone.syncState],
    ["reviewed", "roof", "synced"],
  );
});
