import assert from "node:assert/strict";
import { test } from "node:test";
import { chromium } from "playwright-core";
import {
  button,
  CONTEXT_OPTIONS,
  launchOptions,
  see,
  signIn,
  WEB_ROOT,
} from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { scratchFolder } from "../support/folders.js";
import { startServer } from "../support/server.js";
import { goBack, newReport } from "./actions.js";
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

test("Unfinished file: Chromium killed 20 s into a recording gives it back, offline", async (t) => {
  const server = await startServer({ webRoot: WEB_ROOT });
  const { worker } = await createFirm(server);
  const profile = scratchFolder();
  const options = { ...launchOptions(microphoneArgs()), ...CONTEXT_OPTIONS, ...WITH_MICROPHONE };
  const launch = (more) =>
    chromium.launchPersistentContext(profile, { ...options, baseURL: server.url, ...more });
  let context = await launch();
  t.after(() => context.close().finally(server.close));

  let [page] = context.pages();
  await watchAudio(page);
  await signIn(page, worker);
  const cookies = await context.cookies();
  const id = await newReport(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devTools = await context.browser().newBrowserCDPSession();
  await context.setOffline(true);
  await openRecorder(page);
  await speakUntil(page, 20);

  const { processInfo } = await devTools.send("SystemInfo.getProcessInfo");
  const { recordedSeconds } = await audioOf(page);
  const closed = context.waitForEvent("close");
  // Chromium leads a process group, so its helpers die with it.
  process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
  await closed;

  context = await launch({ offline: true });
  // Chromium writes a cookie to disk only after half a minute, and this sign-in may be younger.
  await context.addCookies(cookies);
  [page] = context.pages();
  await page.goto("/app/reports");
  await see(page, "An unfinished recording was recovered");
  await button(page, "Open report").click();
  await note(page).waitFor();
  await goBack(page);
  await context.setOffline(false);
  await see(page, /^synced$/i);

  const [{ mimeType, remoteUrl }] = (await worker.must("GET", `/reports/${id}`)).attachments;
  const { seconds, signalSeconds } = await listenTo(page, await worker.must("GET", remoteUrl));
  t.diagnostic(`${seconds.toFixed(1)} s of ${recordedSeconds.toFixed(1)} s`);
  assert.equal(mimeType, "audio/mp4");
  assert(recordedSeconds - seconds <= 2, `${seconds} s of ${recordedSeconds} s`);
  assert(signalSeconds > 0.85 * seconds, `The signal is in ${signalSeconds} s`);
});
