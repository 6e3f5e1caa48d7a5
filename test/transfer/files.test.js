import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { request } from "node:http";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { multipartRequest } from "@oranota/client";
import { draftBody, listing, sampleFile, sliceForm } from "../support/samples.js";
import { writeAndSubmit } from "../support/work.js";
import { CUT } from "./gateway.js";
import { MAIL, SECOND, transferRig, UPLOAD } from "./rig.js";

const setUp = transferRig();
const arrived = ({ attachments }) =>
  attachments.filter(({ uploadState }) => uploadState === "uploaded").length;

/** Sends the start of an upload and leaves it open. Resolves once the server holds `bytes` of the file. */
async function startUpload({ server, worker }, { url, headers, payload }, length, { id, bytes }) {
  const open = request(server.url + url, {
    method: "POST",
    headers: { ...headers, "content-length": payload.length },
  });
  const answered = new Promise((resolve) => open.on("response", resolve).on("error", resolve));
  open.write(payload.subarray(0, length));
  while ((await worker.must("GET", `${url}/${id}`)).receivedBytes < bytes) await sleep(10);
  return { open, answered };
}

test("Partial delivery looks whole: phone and office both see what is missing, and the mail waits", async (t) => {
  const { phone, project, admin, atServer, assertDelivered } = await setUp(t);
  phone.goOffline();
  const id = await writeAndSubmit(phone.workspace, project.id, {
    files: Array.from({ length: 5 }, () => sampleFile("photo")),
  });
  await phone.workspace.mails.queue(id, MAIL);
  await phone.goOnline([UPLOAD, (pass) => pass(), 4], [UPLOAD, CUT]);

  assert.equal(await phone.badge(id), "pending");
  assert.deepEqual(
    [await phone.report(id), await admin.must("GET", `/reports/${id}`)].map(arrived),
    [4, 4],
  );
  assert.deepEqual(
    (await atServer(id)).emails.map(({ state }) => state),
    ["queued"],
  );

  phone.gateway.mend();
  await phone.wait(30 * SECOND);
  assert.equal(await phone.badge(id), "synced");
  await assertDelivered(id, 6);
});

test("Timeout on a working link: 2 MB at 100 kbit/s go on from the byte where they were cut", async (t) => {
  const world = await setUp(t);
  const { phone, project, atServer, assertDelivered } = world;
  phone.goOffline();
  const id = await writeAndSubmit(phone.workspace, project.id, {
    files: [sampleFile("photo", 2e6)],
  });
  const [photo] = (await phone.report(id)).attachments;
  const offsetOf = ({ payload }) =>
    Number(/"offset"\r\n\r\n(\d+)/.exec(payload.subarray(0, 500))[1]);
  let heldAtCut = null;

  async function slowLink(pass, slice) {
    await phone.clock.advance(Math.ceil((slice.payload.length * 8) / 100));
    if (heldAtCut || offsetOf(slice) < 1.2e6) return pass();
    const { open } = await startUpload(world, slice, 5000, {
      id: photo.id,
      bytes: offsetOf(slice) + 4000,
    });
    open.destroy();
    heldAtCut = (await atServer(id)).attachments[0].receivedBytes;
    return CUT;
  }
  await phone.goOnline([UPLOAD, slowLink]);

  await assertDelivered(id, 2);
  const offsets = phone.gateway.seen(UPLOAD).map(offsetOf).filter(Boolean);
  assert(offsets.some((offset) => offset >= heldAtCut && offset < heldAtCut + 1000));
  assert.equal(new Set(offsets).size, offsets.length);
});

test("after a timeout it goes on at once with the smallest slice, and uses no attempt", async (t) => {
  const { phone, project } = await setUp(t);
  phone.goOffline();
  const id = await writeAndSubmit(phone.workspace, project.id, {
    signature: sampleFile("signature", 100_000),
  });
  await phone.goOnline([UPLOAD, () => phone.clock.advance(15 * SECOND).then(() => CUT), 1]);

  assert.equal(await phone.badge(id), "synced");
  assert.equal(Math.floor(phone.gateway.seen(UPLOAD)[1].payload.length / 1024), 16);
});

test("a stale request neither blocks a new one nor changes the file", async (t) => {
  const world = await setUp(t);
  const { worker, project } = world;
  const { bytes } = sampleFile("photo", 60_000);
  const file = listing({ kind: "photo", bytes });
  const path = `/reports/${randomUUID()}`;
  const url = `${path}/attachments`;
  await worker.must("PUT", path, draftBody(project.id, { attachments: [file] }));
  const { data, headers } = multipartRequest(
    "edge",
    { id: file.id },
    Buffer.from(bytes).fill(0, 10_000),
  );
  const damaged = {
    url,
    payload: Buffer.from(data),
    headers: { ...headers, authorization: `Bearer ${worker.accessToken}` },
  };
  const { open, answered } = await startUpload(world, damaged, 9000, { id: file.id, bytes: 8000 });

  await worker.must("POST", url, sliceForm(file.id, bytes.subarray(8000, 40_000), 8000));
  open.write(damaged.payload.subarray(9000, 30_000));
  const { remoteUrl } = await worker.must(
    "POST",
    url,
    sliceForm(file.id, bytes.subarray(40_000), 40_000),
  );
  open.end(damaged.payload.subarray(30_000));
  await answered;
  assert.deepEqual(await worker.must("GET", remoteUrl), bytes);
});

test("a damaged upload starts again at once; the second time after a wait, and it can be given up", async (t) => {
  const { phone, project, assertDelivered } = await setUp(t);
  const damage = (pass, { payload }) => pass(Buffer.from(payload).fill(0, 2000, 2100));
  phone.gateway.on(UPLOAD, damage, 1);
  const once = await writeAndSubmit(phone.workspace, project.id);
  await phone.settle();
  await assertDelivered(once, 1);

  phone.gateway.on(UPLOAD, damage, 2);
  const twice = await writeAndSubmit(phone.workspace, project.id);
  await phone.settle();
  const [{ code, isWaiting, waysOut }] = await phone.waiting();
  assert.deepEqual([code, isWaiting, waysOut], ["CHECKSUM_MISMATCH", true, ["retry", "giveUp"]]);
  await phone.wait(31_000);
  await assertDelivered(twice, 1);
});

test("a file that is gone fails alone, and can be given up", async (t) => {
  const { phone, project, atServer } = await setUp(t);
  phone.goOffline();
  const id = await writeAndSubmit(phone.workspace, project.id, {
    files: [sampleFile("photo"), sampleFile("voice")],
  });
  const [photo] = (await phone.report(id)).attachments;
  await phone.workspace.files.remove(photo.localPath);
  await phone.goOnline();
  assert.equal(await phone.badge(id), "failed");
  assert.deepEqual(
    (await phone.waiting()).map(({ code }) => code),
    ["FILE_GONE"],
  );

  await phone.workspace.outbox.giveUpFile(id, photo.id);
  await phone.settle();
  assert.deepEqual(await phone.waiting(), []);
  assert.deepEqual(
    (await atServer(id)).attachments.map(({ uploadState }) => uploadState),
    ["failed", "uploaded", "uploaded"],
  );
});
