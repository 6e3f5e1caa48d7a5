// Mail across a restart, and with two servers on one database and one media folder.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { until } from "@oranota/test/support/until.js";
import { caller, createFirm, insisting } from "@oranota/test/support/firm.js";
import { scratchFolder } from "@oranota/test/support/folders.js";
import { outcomeOfMail, queueMail } from "@oranota/test/support/mails.js";
import { pdfImages } from "@oranota/test/support/pdf.js";
import {
  listing,
  sampleFile,
  sliceForm,
  submitReport,
  submittedBody,
} from "@oranota/test/support/samples.js";
import { startServerProcess } from "@oranota/test/support/serverProcess.js";
import { startSmtp } from "@oranota/test/support/smtp.js";
import { createServer } from "../../server.js";
import { readSettings } from "../../settings.js";
import { CLAIM_MS } from "./sender.js";

const smtp = await startSmtp();
const environment = { SMTP_URL: smtp.url, MEDIA_DIR: scratchFolder() };
const first = await startServerProcess({ environment });
after(() => Promise.all([first.close(), smtp.close()]));
beforeEach(() => Object.assign(smtp, { mails: [], onMail() {} }));
const { worker, project } = await createFirm(first);
await smtp.mailTo(worker.email);
const report = await submitReport(worker, project.id);

async function startSecond(t, options) {
  const settings = readSettings({
    ...environment,
    DATABASE_URL: first.database.url,
    PUBLIC_URL: first.url,
  });
  const app = await createServer(settings, options);
  t.after(() => app.close());
  const url = await app.listen({ port: 0, host: "127.0.0.1" });
  return { app, must: insisting(caller(url, worker.accessToken)) };
}

/** Makes the listener keep each mail unanswered, until `answer()` on its entry in the list. */
function holdMails() {
  const held = [];
  smtp.onMail = (mail) => new Promise((answer) => held.push({ mail, answer }));
  return held;
}

test("an upload and a mail cross between two servers", async (t) => {
  const second = await startSecond(t);
  const { bytes } = sampleFile("signature");
  const image = listing({ kind: "signature", bytes });
  const path = `/reports/${randomUUID()}`;
  const stored = await worker.must("PUT", path, submittedBody(project.id, { image }));
  const dispatch = await queueMail(worker, stored, ["eva@example.org"]);

  await worker.must("POST", `${path}/attachments`, sliceForm(image.id, bytes.subarray(0, 300)));
  const { remoteUrl } = await second.must(
    "POST",
    `${path}/attachments`,
    sliceForm(image.id, bytes.subarray(300), 300),
  );
  assert.deepEqual(await worker.must("GET", remoteUrl), bytes);
  assert.equal((await outcomeOfMail(second, dispatch)).state, "sent");
  assert.equal(smtp.mails.length, 1);
  assert.equal((await pdfImages(smtp.mails[0].attachments[0].content)).length, 1);
});

test("two servers share the queue, and send no mail twice", async (t) => {
  await startSecond(t);
  const held = holdMails();
  const addresses = Array.from({ length: 6 }, (_, index) => `customer${index}@example.org`);
  const dispatches = await Promise.all(
    addresses.map((address) => queueMail(worker, report, [address])),
  );
  // A server sends one mail at a time, so now both are at it.
  await until(() => held.length === 2);
  smtp.onMail = () => {};
  for (const { answer } of held) answer();

  for (const dispatch of dispatches)
    assert.equal((await outcomeOfMail(worker, dispatch)).state, "sent");
  assert.deepEqual(smtp.mails.flatMap(({ recipients }) => recipients).sort(), addresses);
});

test("a killed server loses no mail: its claim runs out, and the Message-ID stays", async (t) => {
  const held = holdMails();
  const inHand = await queueMail(worker, report, ["eva@example.org"]);
  await until(() => held.length === 1);
  const waiting = await queueMail(worker, report, ["max@example.org"]);
  await first.kill();
  smtp.onMail = () => {};
  await first.start();
  assert.equal((await outcomeOfMail(worker, waiting)).state, "sent");
  assert.deepEqual(smtp.mailsTo("eva@example.org"), []);

  await startSecond(t, { clock: { now: () => new Date(Date.now() + CLAIM_MS) } });
  assert.equal((await outcomeOfMail(worker, inHand)).state, "sent");
  assert.deepEqual(
    smtp.mailsTo("eva@example.org").map(({ messageId }) => messageId),
    [held[0].mail.messageId],
  );
});

test("a server keeps its claim while the mail server is slow, and finishes the mail before it stops", async (t) => {
  await first.kill();
  t.mock.timers.enable({ apis: ["setInterval"] });
  let now = new Date();
  const second = await startSecond(t, { clock: { now: () => now } });
  const held = holdMails();
  const { id } = await queueMail(second, report, ["eva@example.org"]);
  const stored = async () =>
    (await first.pool.query("SELECT * FROM dispatches WHERE id = $1", [id])).rows[0];
  await until(() => held.length === 1);

  now = (await stored()).due_at;
  t.mock.timers.tick(CLAIM_MS / 2);
  await until(async () => (await stored()).due_at > now);

  const closed = second.app.close();
  await until(() => !second.app.server.listening);
  held[0].answer();
  await closed;
  assert.equal((await stored()).state, "sent");
});
