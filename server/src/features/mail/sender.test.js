import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { referenceOf } from "@oranota/domain";
import { until } from "@oranota/test/support/until.js";
import { createFirm, refusalOf } from "@oranota/test/support/firm.js";
import { outcomeOfMail, queueMail } from "@oranota/test/support/mails.js";
import { pdfImages, pdfText } from "@oranota/test/support/pdf.js";
import {
  listing,
  sampleFile,
  sliceForm,
  submitReport,
  submittedBody,
} from "@oranota/test/support/samples.js";
import { freePort, startServer } from "@oranota/test/support/server.js";
import { startSmtp } from "@oranota/test/support/smtp.js";
import { createMediaStore } from "../../libs/mediaStore.js";
import { attachmentKey } from "../attachments/present.js";
import { RETRY_WAITS_MS } from "./outcome.js";

// It stands still, so that a wait ends only when a test says so.
const NOW = new Date();
const clock = { now: () => NOW };

async function startOffice(environment) {
  const server = await startServer({ environment, clock });
  const firm = await createFirm(server, { language: "de" });
  return { server, ...firm, report: await submitReport(firm.worker, firm.project.id) };
}

const smtp = await startSmtp();
const { server, worker, project, report, addUser, addProject } = await startOffice({
  SMTP_URL: smtp.url,
  MAIL_FROM: "Berger <berichte@example.org>",
});
after(() => Promise.all([server.close(), smtp.close()]));
await smtp.mailTo(worker.email);
beforeEach(() => Object.assign(smtp, { mails: [], refusals: new Map(), onMail() {} }));

const send = async (recipients) =>
  outcomeOfMail(worker, await queueMail(worker, report, recipients));
const envelopes = () => smtp.mails.map(({ recipients }) => recipients);

/** Once the mail waits after its first attempt, ends the wait as if `attempts` had been made. */
const endWait = ({ pool }, { id }, attempts = 1) =>
  until(async () => {
    const { rowCount } = await pool.query(
      "UPDATE dispatches SET due_at = $2, attempts = $3 WHERE id = $1 AND due_at = $4",
      [id, NOW, attempts, new Date(+NOW + RETRY_WAITS_MS[0])],
    );
    return rowCount > 0;
  });

/** Mails are taken in turn, so one that a later one overtakes is waiting for something. */
async function assertWaiting({ id, reportId, recipients }) {
  await server.pool.query("UPDATE dispatches SET due_at = due_at - interval '1s' WHERE id = $1", [
    id,
  ]);
  await send(["later@example.org"]);
  assert.equal((await worker.must("GET", `/reports/${reportId}`)).emails[0].state, "queued");
  assert.deepEqual(smtp.mailsTo(recipients[0]), []);
}

test("a mail carries the report's PDF once, and the worker's devices pull its state", async () => {
  const site = await addProject({ name: "Dach\r\nBcc: third@example.org" }, []);
  const roof = await submitReport(worker, site.id, {
    description: "Rinne erneuert",
    files: [sampleFile("voice")],
  });
  let cursor;
  smtp.onMail = async () => void ({ cursor } = await worker.must("GET", "/reports"));
  const dispatch = await queueMail(
    worker,
    roof,
    ["eva@example.org", "max@example.org"],
    "Grüße <b>",
  );
  assert.equal((await outcomeOfMail(worker, dispatch)).state, "sent");
  const { reports } = await worker.must("GET", `/reports?since=${cursor}`);
  assert.equal(reports[0].emails[0].state, "sent");

  assert.equal((await worker.must("POST", `/reports/${roof.id}/emails`, dispatch)).state, "sent");
  assert.deepEqual(envelopes(), [dispatch.recipients]);
  const [{ from, replyTo, subject, text, html, attachments }] = smtp.mails;
  assert.deepEqual(from.value, [{ name: "Berger", address: "berichte@example.org" }]);
  assert.deepEqual(replyTo.value, [{ name: "Jan Kowal", address: worker.email }]);
  assert.equal(subject, `Arbeitszeitbericht ${referenceOf(roof)} – Dach Bcc: third@example.org`);
  assert.match(text, /^Grüße <b>\n.*Datum: 04\.03\.2027.*Jan Kowal\nBerger Haustechnik/s);
  assert(!html);
  assert.deepEqual(
    attachments.map(({ contentType }) => contentType),
    ["application/pdf"],
  );
  assert.match(await pdfText(attachments[0].content), /Rinne erneuert/);
});

test("it waits until signature and photos are there or given up, but not for a voice note", async () => {
  const files = ["signature", "photo", "photo", "voice"].map((kind) => sampleFile(kind));
  const listed = files.map(listing);
  const path = `/reports/${randomUUID()}`;
  const body = submittedBody(project.id, { image: listed[0], attachments: listed.slice(1) });
  const dispatch = await queueMail(worker, await worker.must("PUT", path, body), [
    "eva@example.org",
  ]);
  for (const index of [0, 1])
    await worker.must(
      "POST",
      `${path}/attachments`,
      sliceForm(listed[index].id, files[index].bytes),
    );
  await assertWaiting(dispatch);

  await worker.must("POST", `${path}/attachments/${listed[2].id}/give-up`);
  const [{ content }] = (await smtp.mailTo("eva@example.org")).attachments;
  assert.equal((await pdfImages(content)).length, 2);
  assert.match(await pdfText(content), /Die Datei fehlt/);
});

test("it waits for a photo that the server's disk has lost", async () => {
  const photo = sampleFile("photo");
  const { id, attachments } = await submitReport(worker, project.id, { files: [photo] });
  await createMediaStore(server.settings.mediaDir).remove(attachmentKey(id, attachments[1].id));
  const dispatch = await queueMail(worker, { id }, ["eva@example.org"]);
  await assertWaiting(dispatch);

  await worker.must(
    "POST",
    `/reports/${id}/attachments`,
    sliceForm(attachments[1].id, photo.bytes),
  );
  const [{ content }] = (await smtp.mailTo("eva@example.org")).attachments;
  assert.equal((await pdfImages(content)).length, 2);
});

test("refused recipients are named, whether some or all are refused", async () => {
  const refused = ["gone@example.org", "info@müller.example"];
  for (const address of refused) smtp.refusals.set(address, 550);
  for (const recipients of [["eva@example.org", ...refused], refused]) {
    const { state, errorCode, error, refusedRecipients } = await send(recipients);
    assert.deepEqual(
      [state, errorCode, refusedRecipients],
      ["failed", "MAIL_RECIPIENTS_REFUSED", refused],
    );
    assert.match(error, /gone@example.org: 550 Mailbox unavailable/);
    assert.doesNotMatch(error, /eva@/);
  }
  assert.deepEqual(envelopes(), [["eva@example.org"]]);
});

test("a recipient who was put off gets the mail later, and nobody gets it twice", async () => {
  smtp.refusals.set("grey@example.org", 451).set("gone@example.org", 550);
  const dispatch = await queueMail(worker, report, [
    "eva@müller.example",
    "grey@example.org",
    "gone@example.org",
  ]);
  await until(() => smtp.mails.length);
  smtp.refusals.delete("grey@example.org");
  await endWait(server, dispatch);
  assert.deepEqual((await outcomeOfMail(worker, dispatch)).refusedRecipients, ["gone@example.org"]);
  assert.deepEqual(envelopes(), [["eva@müller.example"], ["grey@example.org"]]);
  assert.equal(smtp.mails[0].messageId, smtp.mails[1].messageId);
});

test("a mail that is refused for now is tried again; one that is refused for good fails", async () => {
  const answers = [452, undefined, 552];
  smtp.onMail = () => answers.shift();
  const dispatch = await queueMail(worker, report, ["eva@example.org"]);
  await endWait(server, dispatch);
  assert.equal((await outcomeOfMail(worker, dispatch)).state, "sent");

  const { errorCode, error, refusedRecipients } = await send(["max@example.org"]);
  assert.deepEqual([errorCode, refusedRecipients], ["MAIL_REFUSED", []]);
  assert.match(error, /552 Message not accepted/);
  assert.deepEqual(envelopes(), [["eva@example.org"]]);
});

test("a mail that went out while the database failed is recorded, and not sent again", async () => {
  await server.pool.query(`
    CREATE SEQUENCE tries;
    ALTER TABLE dispatches ADD CHECK (CASE state WHEN 'sent' THEN nextval('tries') > 1 END) NOT VALID`);
  assert.equal((await send(["eva@example.org"])).state, "sent");
  assert.deepEqual((await server.pool.query("SELECT last_value FROM tries")).rows, [
    { last_value: "2" },
  ]);
  assert.equal(smtp.mails.length, 1);
});

test("a mail server that stays away is given up on, without naming its address", async (t) => {
  const office = await startOffice({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
  t.after(() => office.server.close());
  const dispatch = await queueMail(office.worker, office.report, ["eva@example.org"]);
  await endWait(office.server, dispatch, RETRY_WAITS_MS.length);
  const { errorCode, error } = await outcomeOfMail(office.worker, dispatch);
  assert.equal(errorCode, "MAIL_GIVEN_UP");
  assert.doesNotMatch(error, /127\.0\.0\.1/);
});

test("without SMTP_URL a mail fails with that reason", async (t) => {
  const office = await startOffice();
  t.after(() => office.server.close());
  const dispatch = await queueMail(office.worker, office.report, ["eva@example.org"]);
  assert.equal((await outcomeOfMail(office.worker, dispatch)).errorCode, "MAIL_NOT_SET_UP");
});

test("a user can send 200 mails a day", async () => {
  const busy = await addUser();
  const own = await busy.must("PUT", `/reports/${randomUUID()}`, submittedBody(project.id));
  await server.pool.query(
    `INSERT INTO dispatches (report_id, id, sender_id, recipients, message, state, due_at, created_at)
     SELECT $1, gen_random_uuid(), $2, '{eva@example.org}', '', 'sent', $3, $3 FROM generate_series(1, 199)`,
    [own.id, busy.id, NOW],
  );
  const last = await queueMail(busy, own, ["eva@example.org"]);
  const again = (id) => busy.call("POST", `/reports/${own.id}/emails`, { ...last, id });
  assert.equal(await refusalOf(again(randomUUID())), "MAIL_LIMIT_REACHED");
  assert.equal((await again(last.id)).status, 200);
});
