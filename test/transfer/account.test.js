import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { sampleFile } from "../support/samples.js";
import { signReport, writeAndSubmit, writeDraft } from "../support/work.js";
import { CUT, refusal } from "./gateway.js";
import { MINUTE, PUT_REPORT, SECOND, transferRig } from "./rig.js";

const setUp = transferRig();
const REFRESH = /auth\/refresh/;

test("Network error taken for refusal: a refresh that times out or fails signs nobody out", async (t) => {
  const { phone, project, passServerTime } = await setUp(t);
  await passServerTime(16 * MINUTE);
  phone.goOffline();
  await phone.open();
  const id = await writeAndSubmit(phone.workspace, project.id);
  await phone.settle();
  const timeOut = () => phone.clock.advance(15 * SECOND).then(() => CUT);
  await phone.goOnline([REFRESH, timeOut, 1], [REFRESH, refusal(500, "SERVER_ERROR")]);
  await phone.wait(MINUTE);
  assert(phone.gateway.seen(REFRESH).length > 1);
  assert.equal(await phone.badge(id), "pending");

  phone.gateway.mend();
  await phone.wait(45 * SECOND);
  assert.equal(await phone.badge(id), "synced");
});

test("Lost or parallel refresh: the sign-in survives, and three calls share one refresh", async (t) => {
  const { phone, passServerTime } = await setUp(t);
  const call = () => phone.workspace.api.call({ url: "/projects" });
  await passServerTime(16 * MINUTE);
  phone.gateway.on(REFRESH, (pass) => pass().then(() => CUT), 1);
  await assert.rejects(call, { code: "NO_CONNECTION" });

  const pages = await Promise.all([call(), call(), call()]);
  assert.deepEqual(
    pages.map(({ projects }) => projects.length),
    [1, 1, 1],
  );
  assert.equal(phone.gateway.seen(REFRESH).length, 2);
});

test("Sign-out loses work: a draft, a pending and a failed report are counted and kept", async (t) => {
  const { phone, project, worker, server } = await setUp(t);
  phone.goOffline();
  await writeDraft(phone.workspace, null, { date: "2027-01-03" });
  await writeAndSubmit(phone.workspace, project.id, { date: "2027-01-02" });
  const refused = await writeAndSubmit(phone.workspace, project.id, { date: "2027-01-01" });
  await phone.goOnline(
    [new RegExp(refused), refusal(422, "REPORT_INCOMPLETE")],
    [PUT_REPORT, refusal(503, "UNAVAILABLE")],
  );
  assert.equal((await phone.workspace.outbox.countOnlyHere()).reports, 3);

  async function beSignedOut() {
    await server.pool.query("DELETE FROM sessions WHERE user_id = $1", [worker.id]);
    await phone.syncNow();
    await phone.session.start();
    assert.equal(phone.session.state.get().wasEnded, true);
  }
  for (const leave of [phone.session.leave, beSignedOut]) {
    await leave();
    assert.equal(phone.session.state.get().phase, "signedOut");
    await phone.signIn(worker);
    const reports = await phone.workspace.reports.list();
    assert.deepEqual(
      reports.map(({ syncState }) => syncState),
      ["local", "pending", "failed"],
    );
  }
});

test("a sign-out with nothing unsent removes everything, and made offline it reaches the server later", async (t) => {
  const { phone, project, worker, server } = await setUp(t);
  const sessions = async () =>
    (await server.pool.query("SELECT FROM sessions WHERE user_id = $1", [worker.id])).rowCount;
  const kept = (start) => readdirSync(phone.folder).filter((name) => name.startsWith(start));
  await writeAndSubmit(phone.workspace, project.id);
  await phone.settle();
  const before = await sessions();
  phone.goOffline();
  await phone.session.leave();
  await phone.open();
  assert.equal(phone.session.state.get().phase, "signedOut");
  assert.deepEqual(kept("account"), []);

  phone.gateway.mend();
  while (kept("secret").length > 0) await sleep(200).then(() => phone.wait(10 * SECOND));
  assert.equal(await sessions(), before - 1);
});

test("Queue has no owner: another account sees and sends nothing of it", async (t) => {
  const { phone, project, worker, addUser, assertDelivered } = await setUp(t);
  phone.goOffline();
  const id = await writeAndSubmit(phone.workspace, project.id, { files: [sampleFile("voice")] });
  await phone.session.leave();
  await phone.goOnline();

  await phone.signIn(await addUser());
  assert.deepEqual(await phone.workspace.reports.list(), []);
  assert.deepEqual(await phone.workspace.files.list(), []);
  assert.deepEqual(phone.gateway.seen(new RegExp(id)), []);

  await phone.signIn(worker);
  await assertDelivered(id, 2);
});

test("Revocation not synced: project, contacts and documents go, and the signed report arrives", async (t) => {
  const { phone, project, admin, assertDelivered } = await setUp(t);
  const { workspace } = phone;
  const path = `/projects/${project.id}`;
  const plan = new FormData();
  plan.set("id", randomUUID());
  plan.set("title", "Plan.txt");
  plan.set("file", new Blob(["Second floor"], { type: "text/plain" }), "Plan.txt");
  await admin.must("POST", `${path}/documents`, plan);
  await admin.must("PUT", `${path}/contacts/${randomUUID()}`, { name: "Eva Linden" });
  await phone.syncNow();
  const { contacts, documents } = await workspace.projects.get(project.id);
  const download = await workspace.media.document(documents[0]);
  assert.deepEqual([contacts.length, await workspace.files.exists(download)], [1, true]);

  phone.goOffline();
  const id = await writeDraft(workspace, project.id);
  await signReport(workspace, id);
  await admin.must("PATCH", path, { assignedUserIds: [] });
  await phone.goOnline();
  assert.equal(await workspace.projects.get(project.id), null);
  assert.equal(await workspace.files.exists(download), false);

  await workspace.reports.submit(id);
  await phone.settle();
  await assertDelivered(id, 1);
  assert.equal((await phone.report(id)).projectName, "Heating plant");
});
