import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { button, field, see, siteForTests } from "../support/browser.js";
import { assertUpright, transparentPng, turnedJpeg } from "../support/pictures.js";
import { changeId } from "../support/samples.js";
import {
  dialog,
  drawSignature,
  fillEntry,
  goBack,
  newReport,
  openAsFitter,
  photoFile,
  pickFiles,
  reconnect,
  signaturePad,
  storedReport,
} from "./actions.js";

const site = siteForTests();

const hasFiles = (count) => (report) =>
  report.attachments.filter(({ uploadState }) => uploadState === "uploaded").length === count;

async function filesOf(worker, id, count) {
  const { attachments } = await storedReport(worker, id, hasFiles(count));
  return Promise.all(
    attachments.map((file) => worker.must("GET", `/reports/${id}/attachments/${file.id}/file`)),
  );
}

test("Photos", async (t) => {
  const { page, worker } = await openAsFitter(site, t);
  const id = await newReport(page);
  const sheet = dialog(page, "Attachments");
  const file = (name, mimeType, buffer) => ({ name, mimeType, buffer });

  await t.test("a file that is no image is named, and the others are kept", async () => {
    const turned = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(turnedJpeg));
    const raw = { width: 2010, height: 2020, channels: 3 };
    const noise = sharp(randomBytes(raw.width * raw.height * 3), { raw }).jpeg({ quality: 95 });
    await button(page, "Attach photo").click();
    await pickFiles(page, [
      file("notes.txt", "text/plain", Buffer.from("Order a valve")),
      ...turned.map((bytes) => file("turned.jpg", "image/jpeg", bytes)),
      file("empty.jpg", "image/jpeg", Buffer.alloc(0)),
      file("plan.png", "image/png", await transparentPng()),
      file("gravel.jpg", "image/jpeg", await noise.toBuffer()),
    ]);
    const refusal = dialog(page, "2 files were not attached");
    assert.match(await refusal.innerText(), /“notes.txt” is not a picture.*“empty.jpg”/s);
    await button(refusal, "OK").click();
    await see(sheet, "10 of 20");
  });

  await t.test("are stored upright, on white, without tags and within the limits", async () => {
    await button(sheet, "Close").click();
    await goBack(page);
    const stored = await filesOf(worker, id, 10);
    const large = stored.pop();
    for (const [index, bytes] of stored.entries()) await assertUpright(bytes, `Photo ${index + 1}`);
    const { width, height } = await sharp(large).metadata();
    assert.deepEqual([width, height], [1990, 2000]);
    assert(large.length <= 2_000_000);
  });

  await t.test("the 21st is refused, and the others are kept", async () => {
    await page.getByRole("button", { name: /Heating plant/ }).click();
    await button(page, "Attach photo").click();
    await pickFiles(page, Array(11).fill(await photoFile()));
    await see(dialog(page, "1 file was not attached"), "A report can have 20 photos at most.");
    await button(page, "OK").click();
    await see(sheet, "20 of 20");
    assert(await button(sheet, "Take photo").isDisabled());
  });

  await t.test("open full size, and can be deleted", async () => {
    await button(sheet, "Photo 20").click();
    await button(dialog(page, "Photo 20"), "Next photo").click();
    await button(dialog(page, "Photo 1"), "Close").click();
    await button(sheet, "Delete photo 20").click();
    await button(dialog(page, "Delete this photo?"), "Delete").click();
    await see(sheet, "19 of 20");
  });
});

test("The signature", async (t) => {
  const { page, worker } = await openAsFitter(site, t, { language: "de", hasTouch: true });
  const id = await newReport(page);
  await fillEntry(page);
  await button(page, "Save draft").click();
  const draft = await storedReport(worker, id, ({ totalMinutes }) => totalMinutes === 510);
  await page.goto(`/app/reports/${id}/signature`);
  const pad = signaturePad(page);

  await t.test("has a summary in the firm's language, with a switch", async () => {
    await see(page, "Summe: 8 Std. 30 Min.");
    await see(page, "Arbeitszeitbericht");
    await button(page, "Sprache: Deutsch").click();
    await button(page, "English").click();
    await see(page, "Work-time report");
  });

  await t.test("needs a name and a real stroke", async () => {
    await drawSignature(page);
    await button(page, "Clear").click();
    await pad.click();
    await field(page, "Your name").fill("  ");
    await button(page, "Confirm").click();
    await see(page, "Please enter your name.");
    await see(page, "Please draw your signature in the box.");
  });

  await t.test("does not pass to a version that arrives meanwhile", async () => {
    await field(page, "Your name").fill("Eva Linden");
    await drawSignature(page);
    await worker.must("PUT", `/reports/${id}`, {
      ...draft,
      entries: [{ ...draft.entries[0], end: "18:00" }],
      history: [...draft.history, changeId()],
      version: draft.version + 1,
    });
    await reconnect(page);
    await see(page, "The report has just changed.");
    await see(page, "Total: 10 h 30 min");
    await button(page, "Confirm").click();
    await see(page, "Please draw your signature in the box.");
  });

  await t.test("is drawn by a finger without scrolling, and stored as ink on white", async () => {
    await page.setViewportSize({ width: 360, height: 400 });
    await pad.hover();
    const box = await pad.boundingBox();
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      screen.send("Input.dispatchTouchEvent", { type, touchPoints });
    const at = (share) => ({ x: box.x + box.width / 2, y: box.y + box.height * share });
    await touch("touchStart", at(0.2));
    for (const share of [0.4, 0.6, 0.8]) await touch("touchMove", at(share));
    assert.deepEqual(await pad.boundingBox(), box);
    await touch("touchEnd");
    await button(page, "Confirm").click();

    const [png] = await filesOf(worker, id, 1);
    const pixel = (left, top) =>
      sharp(png).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    assert.deepEqual([...(await pixel(20, 20))], [255, 255, 255, 255]);
    assert((await pixel(500, 300))[0] < 64);
  });
});
