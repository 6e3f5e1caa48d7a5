import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { DAY_MS } from "@oranota/domain";
import { changeProject } from "@oranota/server/src/features/projects/changes.js";
import { pullProjects } from "@oranota/server/src/features/projects/pull.js";
import { backUpDatabase, backUpFolder } from "../support/backup.js";
import { draftBody, sampleFile } from "../support/samples.js";
import { writeAndSubmit, writeDraft } from "../support/work.js";
import { CUT } from "./gateway.js";
import { MAIL, SECOND, transferRig, UPLOAD } from "./rig.js";

const setUp = transferRig();

async function backUp({ pool, settings }) {
  const restores = [await backUpDatabase(pool), backUpFolder(settings.mediaDir)];
  return () => Promise.all(restores.map((restore) => restore()));
}

test("Cursor skips a row: an edit that commits late still reaches the phone", async (t) => {
  const { phone, project: a, admin, worker, addProject, server } = await setUp(t);
  const b = await addProject({ name: "B" }, [worker]);
  const gate = new EventEmitter();
  const heldOpen = changeProject(server, admin, a.id, async (db) => {
    await db.query("UPDATE projects SET name = 'A edited' WHERE id = $1", [a.id]);
    gate.emit("open");
    await once(gate, "commit");
  });
  await once(gate, "open");
  const overtaking = admin.must("PATCH", `/projects/${b.id}`, { name: "B edited" });
  await phone.syncNow();
  gate.emit("commit");
  await Promise.all([heldOpen, overtaking]);
  await phone.syncNow();

  const projects = await phone.workspace.projects.list();
  assert.deepEqual(projects.map(({ name }) => name).sort(), ["A edited", "B edited"]);
});

test("a withdrawal in the middle of a pull shows only with a cursor that covers it", async (t) => {
  const { project, admin, worker, server } = await setUp(t);
  const client = await server.pool.connect();
  let withdrawal;
  async function query(sql, values) {
    const result = await client.query(sql, values);
    if (values)
      await (withdrawal ??= admin.must("PATCH", `/projects/${project.id}`, {
        assignedUserIds: [],
      }));
    return result;
  }
  const pool = { connect: async () => ({ query, release: () => client.release() }) };

  const { cursor, visibleIds } = await pullProjects({ pool }, worker);
  assert.deepEqual(visibleIds, [project.id]);
  assert.deepEqual((await pullProjects(server, worker, cursor)).visibleIds, []);
});

test("a new phone gets all reports back in pages, and a promoted worker all projects", async (t) => {
  const { project, admin, worker, addPhone, addProject } = await setUp(t);
  const body = draftBody(project.id, { description: "x".repeat(4000) });
  for (let count = 0; count < 45; count++)
    await worker.must("PUT", `/reports/${randomUUID()}`, body);
  await addProject({ name: "Somebody else's" }, []);
  const phone = await addPhone();
  assert.equal((await phone.workspace.reports.list()).length, 45);
  assert.equal(phone.gateway.seen(/^GET \/reports/).length, 3);

  await admin.must("PATCH", `/users/${worker.id}`, { role: "admin" });
  await phone.wait(45 * SECOND);
  assert.equal((await phone.workspace.projects.list()).length, 2);
  assert.equal(phone.session.state.get().user.role, "admin");
});

for (const hasPulled of [true, false]) {
  test(`Server goes back in time, ${hasPulled ? "after" : "before"} the next pull: project, report, photo and deletion return`, async (t) => {
    const { phone, project, admin, worker, server, atServer, assertDelivered } = await setUp(t);
    const { workspace } = phone;
    const deleted = await writeDraft(workspace, project.id);
    await phone.syncNow();
    const restore = await backUp(server);
    await workspace.reports.remove(deleted);
    const id = await writeAndSubmit(workspace, await workspace.projects.create({ name: "Roof" }), {
      files: [sampleFile("photo")],
    });
    await phone.settle();
    await admin.must("POST", `/reports/${id}/review`);
    if (hasPulled) await phone.syncNow();

    await restore();
    // The restored feed grows past the phone's cursor before the phone asks.
    for (let count = 0; count < 12; count++)
      await worker.must("PUT", `/reports/${randomUUID()}`, draftBody(project.id));
    await phone.wait(45 * SECOND);

    await assertDelivered(id, 2);
    const { status, projectName } = await atServer(id);
    assert.deepEqual([status, projectName], ["submitted", "Roof"]);
    assert.equal((await worker.call("GET", `/reports/${deleted}`)).status, 404);
    assert.deepEqual(
      (await workspace.reports.list()).map(({ syncState }) => syncState),
      Array(13).fill("synced"),
    );
  });
}

test("a mail that a restore took shows as failed and is not sent again", async (t) => {
  const { phone, project, server, atServer } = await setUp(t);
  const restore = await backUp(server);
  phone.gateway.on(UPLOAD, CUT);
  const id = await writeAndSubmit(phone.workspace, project.id);
  await phone.workspace.mails.queue(id, MAIL);
  await phone.settle();
  await restore();
  phone.gateway.mend();
  await phone.syncNow();

  const [{ state, errorCode }] = (await phone.report(id)).emails;
  assert.deepEqual([state, errorCode], ["failed", "MAIL_LOST"]);
  assert.deepEqual((await atServer(id)).emails, []);
});

test("a phone replaces files that the server's disk lost, and frees them after 30 days of the server's time", async (t) => {
  const { phone, project, server, passServerTime, assertDelivered } = await setUp(t);
  const restoreMedia = backUpFolder(server.settings.mediaDir);
  const id = await writeAndSubmit(phone.workspace, project.id, { files: [sampleFile("photo")] });
  await phone.syncNow();
  phone.clock.jump(365 * DAY_MS);
  await passServerTime(29 * DAY_MS);
  await phone.syncNow();

  restoreMedia();
  await phone.wait(60 * SECOND);
  await assertDelivered(id, 2);

  await passServerTime(31 * DAY_MS);
  await phone.syncNow();
  assert.deepEqual(await phone.workspace.files.list(), []);
  assert.equal(await phone.badge(id), "synced");
});
