// Restores at awkward moments.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@oranota/domain";
import { backUpDatabase, backUpFolder } from "../support/backup.js";
import { editReport, signReport, writeAndSubmit, writeDraft } from "../support/work.js";
import { CUT } from "./gateway.js";
import { MAIL, PUT_REPORT, SECOND, transferRig } from "./rig.js";

const setUp = transferRig();

test("a project that was sent again is sent once more", async (t) => {
  const { phone, server, worker } = await setUp(t);
  const restore = await backUpDatabase(server.pool);
  const id = await phone.workspace.projects.create({ name: "Boiler room" });
  await phone.settle();
  for (let round = 0; round < 2; round += 1) {
    await restore();
    await phone.syncNow();
  }
  assert.equal((await worker.must("GET", `/projects/${id}`)).name, "Boiler room");
});

test("a report whose project goes missing twice in a row arrives with no tap on Retry", async (t) => {
  const { phone, server, atServer } = await setUp(t);
  const restore = await backUpDatabase(server.pool);
  phone.gateway.on(PUT_REPORT, (pass) => restore().then(() => pass()), 2);
  const projectId = await phone.workspace.projects.create({ name: "Boiler room" });
  const id = await writeDraft(phone.workspace, projectId);
  await phone.settle();
  await phone.wait(31 * SECOND);
  assert.equal((await atServer(id)).projectName, "Boiler room");
});

test("a deletion that a device only heard of in the answer to a repeat is repaired too", async (t) => {
  const { phone, server, project, worker } = await setUp(t);
  const goOfflineUnanswered = (pass) =>
    pass().then(() => {
      phone.goOffline();
      return CUT;
    });
  const id = await writeDraft(phone.workspace, project.id);
  await phone.settle();
  phone.gateway.on(PUT_REPORT, goOfflineUnanswered, 1);
  await editReport(phone.workspace, id, { description: "Valve changed" });
  await phone.syncNow();

  const restore = await backUpDatabase(server.pool);
  const { history } = await worker.must("GET", `/reports/${id}`);
  await worker.must("DELETE", `/reports/${id}`, { history: [...history, "other-device"] });
  await phone.goOnline([PUT_REPORT, (pass) => pass().finally(restore), 1]);

  assert.equal(await phone.report(id), null);
  assert.equal((await worker.call("GET", `/reports/${id}`)).status, 404);
});

test("a report that a restore took back to its last pulled state is sent again only once", async (t) => {
  const { phone, server, project } = await setUp(t);
  const id = await writeAndSubmit(phone.workspace, project.id);
  await phone.syncNow();
  const restore = await backUpDatabase(server.pool);
  await phone.workspace.mails.queue(id, MAIL);
  await phone.settle();
  await restore();

  const before = phone.gateway.seen(PUT_REPORT).length;
  await phone.wait(120 * SECOND);
  assert.equal(phone.gateway.seen(PUT_REPORT).length, before + 1);
});

test("a lost file is replaced that was uploaded long before its report was submitted", async (t) => {
  const { phone, server, project, passServerTime, assertDelivered } = await setUp(t);
  const restoreMedia = backUpFolder(server.settings.mediaDir);
  const id = await writeDraft(phone.workspace, project.id);
  await signReport(phone.workspace, id);
  await phone.syncNow();
  await passServerTime(31 * DAY_MS);
  await phone.workspace.reports.submit(id);
  await phone.syncNow();

  restoreMedia();
  await phone.syncNow();
  await assertDelivered(id, 1);
});
