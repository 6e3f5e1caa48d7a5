import assert from "node:assert/strict";
import { test } from "node:test";
import { toM4a } from "@oranota/client/voice/m4a.js";
import { adtsRecording } from "../phone/adts.js";
import { button, DESK, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { listing, submitReport, submittedBody } from "../support/samples.js";
import { audioOf, note, watchAudio } from "./voiceActions.js";

const site = siteForTests();

const phoneNote = async (durationSec) => ({
  kind: "voice",
  bytes: (await toM4a([adtsRecording(durationSec)])).bytes,
  durationSec,
  waveform: [20, 80, 50],
});

test("Format mismatch: the office plays, seeks and ends a phone's notes", async (t) => {
  const { admin, worker, project } = await createFirm(site.server);
  const files = [await phoneNote(200), await phoneNote(100), await phoneNote(10)];
  const { id } = await submitReport(worker, project.id, { files });
  const page = await site.open(t, { viewport: DESK });
  await watchAudio(page);
  await signIn(page, admin);
  await page.goto(`/app/office/inbox/${id}`);
  const slider = (number) => note(page, number).getByRole("slider");

  await t.test("the length shows before anything is fetched, and a fetch shows", async () => {
    await see(note(page, 3), /^0:10$/);
    const request = new Promise((resolve) => page.route(/\/file$/, resolve, { times: 1 }));
    await button(note(page, 2), "Play").click();
    await note(page, 2).getByRole("progressbar").waitFor();
    await (await request).continue();
    await see(note(page, 2), /^0:(?!00)\d\d \/ 1:40$/);
  });

  await t.test("mouse and keyboard seek", async () => {
    const { x, y, width } = await slider(1).boundingBox();
    await page.mouse.click(x + width / 4, y + 20);
    await see(note(page), "0:50 / 3:20");
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 20, { steps: 3 });
    await page.mouse.up();
    await see(note(page), "1:40 / 3:20");
    await slider(1).press("ArrowLeft");
    assert.equal(await slider(1).getAttribute("aria-valuetext"), "1:35 of 3:20");
  });

  await t.test("one note sounds at a time, from its place, faster at natural pitch", async () => {
    await button(page, "Speed 1×").click();
    await button(note(page), "Play").click();
    await see(note(page), /^(?!1:35)\d:\d\d \/ 3:20$/);
    const [sound, ...others] = (await audioOf(page)).sounds;
    assert.deepEqual(
      [Math.round(sound.duration), sound.currentTime > 95, sound.playbackRate, others],
      [200, true, 1.5, []],
    );
    assert(sound.preservesPitch);
  });

  await t.test("all play one after another, and end", async () => {
    await button(page, "Play all").click();
    for (const number of [1, 2]) {
      await button(note(page, number), "Pause").waitFor();
      await slider(number).press("End");
    }
    await button(note(page, 3), "Pause").waitFor();
    await slider(3).press("ArrowRight");
    await button(note(page, 3), "Play").waitFor();
    assert.equal(await page.getByRole("alert").count(), 0);
  });

  await t.test("No single owner of audio: nothing sounds after leaving the screen", async () => {
    await button(note(page), "Play").click();
    await see(note(page), /^0:(?!00)\d\d \//);
    await page.getByRole("tab", { name: "Users" }).click();
    await page.waitForURL(/users/);
    assert.deepEqual((await audioOf(page)).sounds, []);
  });

  await t.test("a note that is still on the phone says so", async () => {
    const waitingId = crypto.randomUUID();
    const body = submittedBody(project.id, { attachments: [listing(files[2])] });
    await worker.must("PUT", `/reports/${waitingId}`, body);
    await page.goto(`/app/office/inbox/${waitingId}`);
    await see(note(page), "The file has not arrived yet.");
    assert(await button(note(page), "Play").isDisabled());
  });
});
