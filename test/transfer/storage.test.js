import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { test } from "node:test";
import { MIGRATIONS } from "@oranota/client/store/migrations.js";
import { scratchFolder } from "../support/folders.js";
import { sampleFile } from "../support/samples.js";
import { editReport, signReport, writeAndSubmit, writeDraft } from "../support/work.js";
import { refusal } from "./gateway.js";
import { MAIL, SECOND, transferRig } from "./rig.js";

const setUp = transferRig();
const diskFull = () =>
  Promise.reject(Object.assign(new Error("No space left on device"), { code: "ENOSPC" }));

/** Services whose database runs each `exec` through `around(sql, exec)`. */
const withExec = (services, around) => ({
  ...services,
  databases: {
    ...services.databases,
    async open(name) {
      const connection = await services.databases.open(name);
      return { ...connection, exec: (sql) => around(sql, connection.exec) };
    },
  },
});

test("Silent write failure: a full disk on the device is said so, and leaves no row without its file", async (t) => {
  const { phone, project } = await setUp(t);
  let fullAt = null;
  await phone.open((services) => ({
    ...withExec(services, (sql, exec) => (sql === fullAt ? diskFull() : exec(sql))),
    files(name) {
      const files = services.files(name);
      const write = (path, bytes) =>
        fullAt === "file"
          ? files.write(path, bytes.subarray(0, 9)).then(diskFull)
          : files.write(path, bytes);
      return { ...files, write };
    },
  }));
  const { workspace } = phone;
  const id = await writeDraft(workspace, project.id, { description: "Saved" });
  await phone.settle();

  for (fullAt of ["file", "COMMIT"]) {
    for (const kind of ["photo", "voice"]) {
      await assert.rejects(workspace.reports.addFile(id, sampleFile(kind)), {
        code: "STORAGE_FAILED",
      });
    }
  }
  await assert.rejects(editReport(workspace, id, { description: "Not saved" }), {
    code: "STORAGE_FAILED",
  });
  const { description, attachments, syncState } = await phone.report(id);
  assert.deepEqual(
    [description, attachments, syncState, await workspace.files.list()],
    ["Saved", [], "synced", []],
  );
});

test("Silent write failure: a server with a full disk acknowledges nothing", async (t) => {
  const { phone, project, atServer, assertDelivered } = await setUp(t);
  const writeFile = t.mock.method(fs, "writeFile", diskFull);
  const id = await writeAndSubmit(phone.workspace, project.id);
  await phone.settle();
  assert.equal((await atServer(id)).attachments[0].uploadState, "pending");
  assert.equal(await phone.badge(id), "pending");

  writeFile.mock.restore();
  await phone.wait(30 * SECOND);
  await assertDelivered(id, 1);
});

test("Absolute paths: files open and upload after the app's folder has moved", async (t) => {
  const { phone, project, assertDelivered } = await setUp(t);
  const files = [sampleFile("photo"), sampleFile("voice")];
  phone.goOffline();
  const id = await writeAndSubmit(phone.workspace, project.id, { files });
  await phone.session.stop();
  await fs.rename(phone.folder, (phone.folder = scratchFolder()));
  phone.gateway.mend();
  await phone.open();

  await assertDelivered(id, 3);
  const { attachments } = await phone.report(id);
  for (const [index, { bytes }] of files.entries()) {
    assert.deepEqual(
      Buffer.from(await phone.workspace.files.read(attachments[index].localPath)),
      bytes,
    );
  }
});

test("Migration with pending data: every state survives an upgrade that is cut short once", async (t) => {
  const { phone, project, worker, assertDelivered } = await setUp(t);
  const { workspace } = phone;
  const synced = await writeAndSubmit(workspace, project.id);
  const deleted = await writeDraft(workspace, project.id);
  await phone.settle();
  phone.gateway.on(/^PUT/, refusal(422, "REPORT_INCOMPLETE"));
  const refused = await writeAndSubmit(workspace, project.id);
  await phone.settle();
  phone.goOffline();
  await workspace.reports.remove(deleted);
  await writeDraft(workspace, project.id);
  await signReport(workspace, await writeDraft(workspace, project.id));
  const pending = await writeAndSubmit(
    workspace,
    await workspace.projects.create({ name: "Roof" }),
    { files: [sampleFile("photo")] },
  );
  await workspace.mails.queue(pending, MAIL);

  const addColumn = "ALTER TABLE reports ADD COLUMN weather TEXT";
  const migrations = [...MIGRATIONS, `${addColumn}; UPDATE reports SET weather = 'dry'`];
  let isDead = false;
  async function dieHalfway(sql, exec) {
    if (!isDead) await exec(sql.startsWith(addColumn) ? addColumn : sql);
    isDead ||= sql.startsWith(addColumn);
    if (isDead) throw new Error("Killed");
  }
  await phone.open((services) => ({ ...withExec(services, dieHalfway), migrations }));
  assert.equal(phone.session.state.get().phase, "failed");

  phone.gateway.mend();
  await phone.open((services) => ({ ...services, migrations }));
  assert.equal(await phone.badge(refused), "failed");
  await phone.workspace.outbox.retry(refused);
  await phone.settle();
  await Promise.all([
    assertDelivered(synced, 1),
    assertDelivered(refused, 1),
    assertDelivered(pending, 2),
  ]);
  const news = await worker.must("GET", "/reports");
  assert.equal(
    news.reports
      .map(({ status }) => status)
      .sort()
      .join(),
    "draft,signed,submitted,submitted,submitted",
  );
  assert.equal(news.reports.flatMap(({ emails }) => emails).length, 1);
  assert.deepEqual(
    news.deleted.map(({ id }) => id),
    [deleted],
  );
});
