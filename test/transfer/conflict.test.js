import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleFile, sha256 } from "../support/samples.js";
import { editReport, signReport, writeDraft } from "../support/work.js";
import { transferRig } from "./rig.js";

const setUp = transferRig();

/** A draft that a phone and a tablet both have, with the tablet now offline. */
async function setUpTwoDevices(t) {
  const world = await setUp(t);
  const id = await writeDraft(world.phone.workspace, world.project.id, {
    files: [sampleFile("photo")],
  });
  await world.phone.syncNow();
  const tablet = await world.addPhone();
  tablet.goOffline();
  return { ...world, id, tablet };
}

async function submitOn({ workspace, settle }, id) {
  await signReport(workspace, id);
  await workspace.reports.submit(id);
  await settle();
}

test("a worker whose edit meets a reviewed report is told, and can keep it as a new draft with its files", async (t) => {
  const { phone, tablet, id, admin, atServer } = await setUpTwoDevices(t);
  const note = sampleFile("voice");
  await editReport(tablet.workspace, id, { description: "Tablet" });
  await tablet.workspace.reports.addFile(id, note);
  await submitOn(phone, id);
  await admin.must("POST", `/reports/${id}/review`);
  await tablet.goOnline();

  const [{ code, waysOut }] = await tablet.waiting();
  assert.deepEqual(
    [code, waysOut, await tablet.badge(id)],
    ["REPORT_REVIEWED", ["resolve"], "failed"],
  );
  assert.equal((await tablet.report(id)).description, "Tablet");

  const draftId = await tablet.workspace.refusals.keepOwn(id);
  await tablet.settle();
  assert.deepEqual(await tablet.waiting(), []);
  assert.equal((await tablet.report(id)).status, "reviewed");
  const { description, attachments } = await atServer(draftId);
  assert.equal(description, "Tablet");
  assert.deepEqual(
    attachments.map(({ uploadState }) => uploadState),
    ["uploaded", "uploaded"],
  );
  assert.equal(attachments[1].sha256, sha256(note.bytes));
});

test("of two edits of a draft the later is refused, and its device can take the server's", async (t) => {
  const { phone, tablet, id } = await setUpTwoDevices(t);
  await editReport(tablet.workspace, id, { description: "Tablet" });
  await editReport(phone.workspace, id, { description: "Phone" });
  await phone.syncNow();
  await tablet.goOnline();
  assert.equal((await tablet.waiting())[0].code, "VERSION_CONFLICT");

  await tablet.workspace.refusals.takeServers(id);
  const { description, syncState } = await tablet.report(id);
  assert.deepEqual([description, syncState], ["Phone", "synced"]);
});

test("a submission beats another device's deletion, and has the photo that only the server kept", async (t) => {
  const { phone, tablet, id, assertDelivered } = await setUpTwoDevices(t);
  await submitOn(tablet, id);
  await phone.workspace.reports.remove(id);
  await phone.syncNow();
  await tablet.goOnline();
  await assertDelivered(id, 2);

  await phone.syncNow();
  assert.equal((await phone.report(id)).status, "submitted");
  const [{ textKey, reportId }] = await phone.workspace.notices.list();
  assert.deepEqual([textKey, reportId], ["transfer.deletionUndone", id]);
});
