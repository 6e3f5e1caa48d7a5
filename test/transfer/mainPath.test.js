import assert from "node:assert/strict";
import { test } from "node:test";
import { edit } from "@oranota/domain";
import { nodeServices, startDevice } from "../support/device.js";
import { createFirm } from "../support/firm.js";
import { sampleEntry, sampleFile } from "../support/samples.js";
import { startServer } from "../support/server.js";

test("a report reaches the office byte for byte, and comes back to a new phone", async (t) => {
  const server = await startServer();
  const { admin, worker, project } = await createFirm(server);
  const phone = await startDevice(nodeServices(server.url), worker);
  const newPhone = await startDevice(nodeServices(server.url), worker);
  t.after(() => Promise.all([phone.session.stop(), newPhone.session.stop()]).then(server.close));
  const { reports, sync } = phone.workspace;
  const photo = sampleFile("photo", 1_900_000);

  const id = await reports.create({ projectId: project.id });
  await reports.change(id, (report) => edit(report, { entries: [sampleEntry()] }));
  await reports.addFile(id, photo);
  await reports.sign(id, { signerName: "Eva Linden", image: sampleFile("signature").bytes });
  await reports.submit(id);
  assert.equal((await reports.get(id)).syncState, "pending");
  await sync.whenIdle();
  assert.deepEqual(
    (await reports.list()).map(({ syncState }) => syncState),
    ["synced"],
  );

  const received = await admin.must("GET", `/reports/${id}`);
  assert.equal(received.totalMinutes, 510);
  assert.deepEqual(await admin.must("GET", received.attachments[0].remoteUrl), photo.bytes);

  const { workspace } = newPhone;
  await workspace.sync.syncNow();
  const path = await workspace.media.attachment((await workspace.reports.get(id)).attachments[0]);
  assert.deepEqual(Buffer.from(await workspace.files.read(path)), photo.bytes);
});
