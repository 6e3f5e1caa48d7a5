import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { referenceOf } from "@oranota/domain";
import { button, DESK, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { dialog, fillEntry, goBack, newReport, seeTotal, sign } from "./actions.js";
import {
  audioOf,
  listenTo,
  microphoneArgs,
  note,
  openRecorder,
  speakUntil,
  watchAudio,
  WITH_MICROPHONE,
} from "./voiceActions.js";

const site = siteForTests({ args: microphoneArgs() });

async function openDraft(t, options = WITH_MICROPHONE) {
  const [firm, page] = await Promise.all([createFirm(site.server), site.open(t, options)]);
  await watchAudio(page);
  await signIn(page, firm.worker);
  return { ...firm, page, id: await newReport(page) };
}

const assertNear = (actual, expected, tolerance) =>
  assert(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected} ± ${tolerance}`);

test("Acceptance check 7: Voice note. No duration in the file: it seeks and ends in the office", async (t) => {
  const { page, id, admin } = await openDraft(t, { ...WITH_MICROPHONE, serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  const sheet = await openRecorder(page);
  await speakUntil(page, 6);
  await button(sheet, "Pause").click();
  await see(sheet, "Paused");
  assert.equal((await audioOf(page)).isMicrophoneOn, false);
  await page.waitForTimeout(2000);
  await speakUntil(page, 10);
  await button(sheet, "Stop").click();
  await see(note(sheet), /^0:1\d$/);
  const { recordedSeconds } = await audioOf(page);
  await button(note(sheet), "Play").click();
  await see(note(sheet), /^0:0[1-9] \/ 0:1\d$/);

  await button(sheet, "Close").click();
  await fillEntry(page);
  await sign(page, { answer: "Submit" });
  await goBack(page);
  await page.context().setOffline(false);
  await see(page, /^synced$/i);

  const office = await site.open(t, { viewport: DESK });
  await signIn(office, admin);
  await office.goto("/app/office/inbox");
  await office.getByText(/1 voice note · 0:1\d/).click();
  const [download] = await Promise.all([
    office.waitForEvent("download"),
    button(office, "Download voice note").click(),
  ]);
  await note(office).getByRole("slider").press("ArrowRight");
  await button(note(office), "Play").click();
  await see(note(office), /^0:0[6-9] \//);
  await see(note(office), /^0:1\d$/);

  const report = await admin.must("GET", `/reports/${id}`);
  assert.equal(download.suggestedFilename(), `${referenceOf(report)} Voice note 1.m4a`);

  const { seconds, signalSeconds } = await listenTo(office, await readFile(await download.path()));
  const { mimeType, durationSec, sizeBytes, waveform } = report.attachments[0];
  assert.equal(mimeType, "audio/mp4");
  assertNear(seconds, recordedSeconds, 0.5);
  assertNear(durationSec, seconds, 0.2);
  assertNear(signalSeconds, seconds, 1.5);
  assertNear((8 * sizeBytes) / seconds, 34_000, 4000);
  assert(Math.max(...waveform) - Math.min(...waveform) > 10, "The waveform shows the swell");
});

test("Backgrounding loses audio: another tab and Back each keep the note and free the microphone", async (t) => {
  const { page } = await openDraft(t);
  const sheet = await openRecorder(page);
  const setVisibility = (value) =>
    page.evaluate((value) => {
      const { document } = globalThis;
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);

  await speakUntil(page, 1);
  await setVisibility("hidden");
  await see(sheet, "The recording was interrupted.");
  assert.equal((await audioOf(page)).isMicrophoneOn, false);
  await setVisibility("visible");

  await button(note(sheet), "Play").click();
  await speakUntil(page, 1);
  assert(await button(note(sheet), "Play").isDisabled());
  await page.goBack();
  await button(page, "OK").click();
  await see(page, "The recording has ended and is saved");
  assert.equal((await audioOf(page)).isMicrophoneOn, false);

  await button(page, "Open report").click();
  await button(note(page, 2), "Delete voice note").click();
  await button(dialog(page, "Delete this voice note?"), "Delete").click();
  await note(page, 2).waitFor({ state: "detached" });
  assert(await note(page).isVisible());
});

test("a denied microphone is explained, and a recording is discarded only after a question", async (t) => {
  const { page } = await openDraft(t, { permissions: [] });
  await button(await openRecorder(page), "Start recording").click();
  await see(page, /is not allowed to use it\. Allow it in this site’s settings/);
  await button(page, "Close").click();
  await fillEntry(page);
  await seeTotal(page, "8 h 30 min");

  await page.context().grantPermissions(["microphone"]);
  const sheet = await openRecorder(page);
  for (const [seconds, answer] of [
    [1, "Keep"],
    [2, "Discard"],
  ]) {
    await speakUntil(page, seconds);
    await button(sheet, "Discard").click();
    await button(dialog(page, "Discard this recording?"), answer).click();
  }
  await button(sheet, "Start recording").waitFor();
  await sheet.getByText("Voice notes").waitFor({ state: "detached" });
  assert.equal((await audioOf(page)).isMicrophoneOn, false);
});

test("without the encoder, the raw recording is attached, plays and is taken by the server", async (t) => {
  const { page, id, worker } = await openDraft(t);
  await page.route(/aacEncoder/, (route) => route.abort());
  const sheet = await openRecorder(page);
  await speakUntil(page, 3);
  await button(sheet, "Stop").click();
  await button(note(sheet), "Play").click();
  await see(note(sheet), /^0:0[1-9] \//);
  await button(sheet, "Close").click();
  await goBack(page);
  await see(page, /^synced$/i);

  const [{ mimeType, remoteUrl }] = (await worker.must("GET", `/reports/${id}`)).attachments;
  assert.equal(mimeType, "audio/webm");
  assert((await listenTo(page, await worker.must("GET", remoteUrl))).signalSeconds > 2);
});
