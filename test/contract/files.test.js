import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { fileAnswer, mailAnswer } from "@oranota/client/sync/answers.js";
import { refusalOf } from "../support/firm.js";
import { draftBody, listing, sampleFile, sliceForm, submittedBody } from "../support/samples.js";
import { until } from "../support/until.js";
import { startBackends } from "./backends.js";

const contract = await startBackends();

/** A draft that lists one file of 8000 bytes, and the ways to send it and to ask about it. */
async function announce({ worker, project }, file = sampleFile("photo")) {
  const path = `/reports/${randomUUID()}`;
  const listed = listing(file);
  await worker.must("PUT", path, draftBody(project.id, { history: ["a"], attachments: [listed] }));
  const send = (offset, end, bytes = file.bytes) =>
    worker.call(
      "POST",
      `${path}/attachments`,
      sliceForm(listed.id, bytes.subarray(offset, end), offset),
    );
  async function state() {
    const answer = fileAnswer(listed.id).parse(
      await worker.must("GET", `${path}/attachments/${listed.id}`),
    );
    return `${answer.uploadState} ${answer.receivedBytes}`;
  }
  return { path, listed, bytes: file.bytes, send, state };
}

contract("slices add up, may overlap, and leave no hole", async (backend) => {
  const { bytes, send, state } = await announce(backend);
  assert.equal((await send(0, 3000)).body.remoteUrl, null);
  await send(1000, 2000);
  assert.equal(await refusalOf(send(3001)), "OFFSET_AHEAD");
  assert.equal(await state(), "pending 3000");

  const { body } = await send(2500);
  assert.equal(await state(), "uploaded 8000");
  const served = await backend.worker.call("GET", body.remoteUrl);
  assert.deepEqual([served.headers.get("content-type"), served.body], ["image/jpeg", bytes]);
});

contract("a finished file never changes", async (backend) => {
  const { path, listed, bytes, send } = await announce(backend);
  await send(0);
  const { body } = await send(0, 8000, sampleFile("photo").bytes);
  assert.deepEqual(await backend.worker.must("GET", body.remoteUrl), bytes);

  const changed = { history: ["a", "b"], attachments: [{ ...listed, sizeBytes: 9000 }] };
  assert.equal(
    await refusalOf(backend.worker.call("PUT", path, draftBody(backend.project.id, changed))),
    "FILE_CHANGED",
  );
});

contract(
  "a wrong size, sum or type is refused, and the right bytes are taken afterwards",
  async (backend) => {
    const { send, state } = await announce(backend);
    assert.equal(await refusalOf(send(0, 9000, sampleFile("photo", 9000).bytes)), "FILE_TOO_LARGE");
    assert.equal(await refusalOf(send(0, 8000, sampleFile("photo").bytes)), "CHECKSUM_MISMATCH");
    assert.equal(await state(), "pending 0");
    await send(0);
    assert.equal(await state(), "uploaded 8000");

    const disguised = await announce(backend, { ...sampleFile("signature"), kind: "photo" });
    assert.equal(await refusalOf(disguised.send(0)), "WRONG_FILE_TYPE");
  },
);

contract("a file that its report no longer lists is not taken", async (backend) => {
  const { worker, project } = backend;
  const [dropped, deleted] = [await announce(backend), await announce(backend)];
  await worker.must("PUT", dropped.path, draftBody(project.id, { history: ["a", "b"] }));
  await worker.must("DELETE", deleted.path, { history: ["a", "b"] });
  for (const { send } of [dropped, deleted]) assert.equal(await refusalOf(send(0)), "NOT_FOUND");
});

contract("a file that was given up is still taken, and then stays", async (backend) => {
  const { path, listed, send, state } = await announce(backend, sampleFile("voice"));
  const giveUp = () => backend.worker.must("POST", `${path}/attachments/${listed.id}/give-up`);
  await giveUp();
  assert.equal(await state(), "failed 0");
  await send(0);
  await giveUp();
  assert.equal(await state(), "uploaded 8000");
});

contract(
  "a mail is queued once, for a submitted report, and waits for its pictures",
  async ({ worker, project }) => {
    const path = `/reports/${randomUUID()}`;
    const id = randomUUID();
    const post = (recipients) => worker.call("POST", `${path}/emails`, { id, recipients });
    const states = async () =>
      (await worker.must("GET", path)).emails.map(({ state }) => state).join();
    await worker.must("PUT", path, draftBody(project.id));
    assert.equal(await refusalOf(post(["eva@example.org"])), "REPORT_NOT_SUBMITTED");

    const signature = sampleFile("signature");
    const image = listing(signature);
    await worker.must(
      "PUT",
      path,
      submittedBody(project.id, { image, attachments: [listing(sampleFile("voice"))] }),
    );
    assert.equal(await refusalOf(post(["eva@"])), "INVALID_INPUT");
    const { body } = await post([" Eva@Example.org", "eva@example.org"]);
    mailAnswer(id).parse(body);
    assert.deepEqual((await post(["other@example.org"])).body.recipients, ["eva@example.org"]);
    assert.equal(await states(), "queued");

    await worker.must("POST", `${path}/attachments`, sliceForm(image.id, signature.bytes));
    await until(async () => (await states()) === "sent");
  },
);
