import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { DAY_MS } from "@oranota/domain";
import { createFirm, newAddress } from "@oranota/test/support/firm.js";
import { draftBody, listing, sampleFile, sliceForm } from "@oranota/test/support/samples.js";
import { startServer } from "@oranota/test/support/server.js";
import { attachmentKey } from "./features/attachments/present.js";
import { tidyUp } from "./housekeeping.js";
import { createMediaStore } from "./libs/mediaStore.js";

const server = await startServer();
after(() => server.close());
const { pool } = server;
const media = createMediaStore(server.settings.mediaDir);

const tidyAfter = (days) =>
  tidyUp({ pool, media, clock: { now: () => new Date(Date.now() + days * DAY_MS) } });

test("tokens and links go once they have run out, and no sooner", async () => {
  const { admin } = await createFirm(server);
  await admin.must("POST", "/users", { email: newAddress(), displayName: "Eva", role: "worker" });
  async function leftAfter(days) {
    await tidyAfter(days);
    const count = async (table) => (await pool.query(`SELECT FROM ${table}`)).rowCount;
    return Promise.all(["access_tokens", "password_links", "sessions"].map(count));
  }

  assert.deepEqual(await leftAfter(0), [2, 1, 2]);
  assert.deepEqual(await leftAfter(6), [0, 1, 2]);
  assert.deepEqual(await leftAfter(89), [0, 0, 2]);
  assert.deepEqual(await leftAfter(91), [0, 0, 0]);
});

test("dropped and abandoned files go after 30 days; listed and unknown ones stay", async () => {
  const { worker, project } = await createFirm(server);
  const reportId = randomUUID();
  const photo = sampleFile("photo");
  const [kept, dropped, relisted, unfinished, unknown] = Array(5).fill(photo).map(listing);
  const keyOf = ({ id }) => attachmentKey(reportId, id);
  const list = (history, attachments) =>
    worker.must(
      "PUT",
      `/reports/${reportId}`,
      draftBody(project.id, { history: [...history], attachments }),
    );
  const upload = ({ id }, bytes) =>
    worker.must("POST", `/reports/${reportId}/attachments`, sliceForm(id, bytes));

  await list("a", [kept, dropped, relisted, unfinished]);
  for (const file of [kept, dropped, relisted]) await upload(file, photo.bytes);
  await upload(unfinished, photo.bytes.subarray(0, 100));
  await list("ab", [kept, unfinished]);
  await list("abc", [kept, relisted, unfinished]);
  await media.save(keyOf(unknown), photo.bytes);
  async function sizesAfter(days) {
    await tidyAfter(days);
    const finished = [kept, relisted, unknown, dropped].map((file) => media.size(keyOf(file)));
    return Promise.all([...finished, media.partialSize(keyOf(unfinished))]);
  }

  assert.deepEqual(await sizesAfter(29), [8000, 8000, 8000, 8000, 100]);
  assert.deepEqual(await sizesAfter(31), [8000, 8000, 8000, null, 0]);
});
