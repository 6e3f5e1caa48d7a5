import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { test } from "node:test";
import { button, see, signIn, siteForTests, WEB_ROOT } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { createProjectForDraft, openTab, signOut } from "./accountActions.js";
import {
  attachPhotos,
  dialog,
  fillEntry,
  fillIn,
  goBack,
  newReport,
  photoFile,
  sign,
} from "./actions.js";

const site = siteForTests({
  args: ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"],
});

/** The keys of all files in IndexedDB, and which of the `texts` occur in any file of OPFS. */
const stored = (page, texts) =>
  page.evaluate(async (sought) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    async function read(handle) {
      if (handle.kind === "file") return (await handle.getFile()).text();
      return (await Array.fromAsync(handle.values(), read)).join();
    }
    const db = await result(globalThis.indexedDB.open("oranota"));
    const files = await result(db.transaction("files").objectStore("files").getAllKeys());
    db.close();
    const disk = await read(await navigator.storage.getDirectory());
    return { files, texts: sought.filter((text) => disk.includes(text)) };
  }, texts);

function isOwnFile(url) {
  const { protocol, origin, pathname } = new URL(url);
  if (["blob:", "data:"].includes(protocol)) return true;
  const isShipped = pathname.startsWith("/app/") || existsSync(WEB_ROOT + decodeURI(pathname));
  return origin === site.server.url && isShipped;
}

test("the demo calls no server, survives a restart, and takes only its own data away", async (t) => {
  const { worker } = await createFirm(site.server);
  const [realText, demoText] = ["Unsent real work", "Demo boiler house"];
  const page = await site.open(t);
  await signIn(page, worker);
  const realId = await newReport(page);
  await page.context().setOffline(true);
  await fillIn(page, { "Work done": realText });
  await attachPhotos(page, [await photoFile()]);
  await goBack(page);
  assert.match(await signOut(page), /Not completely at the office yet:\n1 report\n/);

  await button(page, "Try demo").click();
  await see(page, "No reports yet");
  const before = await stored(page, [realText, demoText]);
  assert.deepEqual([before.files.length, before.texts], [1, [realText]]);
  const calls = [];
  page.context().on("request", (request) => isOwnFile(request.url()) || calls.push(request.url()));
  await page.context().setOffline(false);

  await newReport(page, { project: null });
  await createProjectForDraft(page, demoText);
  await fillEntry(page);
  await attachPhotos(page, [await photoFile("gold")]);
  await button(page, "Record voice").click();
  const sheet = dialog(page, "Attachments");
  await button(sheet, "Start recording").click();
  await see(sheet, /^0:(0[2-9]|[1-5]\d)$/);
  await button(sheet, "Stop").click();
  await button(sheet, "Play").waitFor();
  await button(sheet, "Close").click();
  await sign(page, { answer: "Submit" });

  await page.reload();
  await see(page, "The demo sends no e-mails.");
  await see(page.getByRole("status"), /^Demo$/);
  await goBack(page);
  await see(page, "On this device");
  const during = await stored(page, [realText, demoText]);
  assert.deepEqual([during.files.length, during.texts], [4, [realText, demoText]]);
  await openTab(page, "Settings");
  await button(page, "Leave demo").click();
  assert.deepEqual(calls, []);

  // The account's sign-out was made offline. It is the first thing that follows the demo's removal.
  const signedOut = page.waitForResponse("**/auth/logout");
  await button(dialog(page, "Leave the demo?"), "Leave demo").click();
  await signedOut;
  assert.deepEqual(await stored(page, [realText, demoText]), before);

  await signIn(page, worker);
  await see(page, "Synced");
  const { description, attachments } = await worker.must("GET", `/reports/${realId}`);
  assert.deepEqual([description, attachments[0].uploadState], [realText, "uploaded"]);
});
