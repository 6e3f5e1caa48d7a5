import assert from "node:assert/strict";
import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { chromium } from "playwright-core";
import {
  button,
  CONTEXT_OPTIONS,
  field,
  launchOptions,
  see,
  signIn,
  WEB_ROOT,
} from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { scratchFolder } from "../support/folders.js";
import { sha256 } from "../support/samples.js";
import { startServer } from "../support/server.js";
import { until } from "../support/until.js";
import { openTab, signInFromWelcome } from "./accountActions.js";
import { attachPhotos, fillEntry, goBack, newReport, photoFile, sign } from "./actions.js";

const UPDATE = "A new version is ready. Update now";

/** A firm, and `openBrowser(options)`, which starts Chromium on the same profile each time. */
async function setUp(t, webRoot) {
  const server = await startServer({ webRoot });
  const profile = scratchFolder();
  let context;
  t.after(() => context.close().finally(server.close));
  async function openBrowser(options) {
    const all = { ...launchOptions(), ...CONTEXT_OPTIONS, baseURL: server.url, ...options };
    context = await chromium.launchPersistentContext(profile, all);
    return context.pages()[0];
  }
  return { server, openBrowser, ...(await createFirm(server)) };
}

/** Waits for the offline copy, and empties the HTTP cache, which could cover up a gap in it. */
async function relyOnOfflineCopy(page) {
  await until(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)));
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
}

async function killBrowser(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  const gone = page.context().waitForEvent("close");
  // Chromium leads a process group, which holds its renderers and its storage service too.
  process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
  await gone;
}

const countOf = (page, text) => page.getByText(text, { exact: true }).count();

test("a browser killed with a full queue starts offline, and everything arrives once", async (t) => {
  const { server, worker, admin, openBrowser } = await setUp(t, WEB_ROOT);
  let page = await openBrowser();
  await signIn(page, worker);
  await openTab(page, "Projects");
  await see(page, "Heating plant");
  await relyOnOfflineCopy(page);

  const kept = await page.evaluate(async () => {
    const { caches } = globalThis;
    const lists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(lists)).flat().map(({ url }) => new URL(url).pathname.slice(1));
  });
  const built = readdirSync(WEB_ROOT, { recursive: true });
  const needed = built.filter((file) => /^_expo.*\.js$|\.wasm$|Ionicons.*\.ttf$/.test(file));
  assert(needed.some((file) => file.includes("aacEncoder")));
  for (const file of needed) assert(kept.includes(file), `${file} is not kept`);
  for (const file of kept) assert(built.includes(file), `${file} is no part of the app`);
  await page.context().close();

  page = await openBrowser({ offline: true });
  await page.goto("/");
  const ids = [];
  for (const colour of ["teal", "olive"]) {
    ids.push(await newReport(page));
    await fillEntry(page);
    await attachPhotos(page, [await photoFile(colour), await photoFile("navy")]);
    await sign(page, { answer: "Submit" });
    if (ids.length === 1) await goBack(page);
  }
  await killBrowser(page);

  page = await openBrowser({ offline: true });
  await page.goto(`/app/reports/${ids[1]}`);
  await see(page, "Submitted, not yet at the office");
  await goBack(page);
  await until(async () => (await countOf(page, "Pending")) === 2);
  const stored = async () => (await server.pool.query("SELECT id FROM reports ORDER BY id")).rows;
  assert.deepEqual(await stored(), []);

  await page.context().setOffline(false);
  await until(async () => (await countOf(page, "Synced")) === 2);
  assert.deepEqual(
    await stored(),
    ids.sort().map((id) => ({ id })),
  );
  for (const id of ids) {
    const { status, totalMinutes, attachments } = await admin.must("GET", `/reports/${id}`);
    assert.deepEqual([status, totalMinutes, attachments.length], ["submitted", 510, 3]);
    for (const file of attachments)
      assert.equal(sha256(await admin.must("GET", file.remoteUrl)), file.sha256);
  }
});

/** Replaces the build with one whose scripts all have other names, and whose page is marked. */
function deployNextVersion(webRoot) {
  const renamed = (text) => text.replace(/-[0-9a-f]{32}\.js/g, "-next$&");
  for (const name of readdirSync(webRoot, { recursive: true })) {
    const file = path.join(webRoot, name);
    if (/\.(br|gz)$/.test(name)) rmSync(file);
    if (!/\.(js|html)$/.test(name)) continue;
    const text = renamed(readFileSync(file, "utf8"))
      .replace('<div id="root"', "$& data-next")
      .replace('"index.html",revision:"', "$&next");
    writeFileSync(file, text);
    renameSync(file, renamed(file));
  }
}

test("an update waits to be asked for, and the old page works on meanwhile", async (t) => {
  const webRoot = scratchFolder();
  cpSync(WEB_ROOT, webRoot, { recursive: true });
  const { worker, openBrowser } = await setUp(t, webRoot);
  const page = await openBrowser();
  await page.goto("/");
  await relyOnOfflineCopy(page);

  await page.context().setOffline(true);
  deployNextVersion(webRoot);
  await page.context().setOffline(false);
  await button(page, UPDATE).waitFor();

  // Signing in loads SQLite's chunk, which the server no longer has.
  await signInFromWelcome(page, worker);
  const id = await newReport(page);
  await field(page, "Work done").fill("Bled the radiators");
  assert.equal(await button(page, UPDATE).count(), 0);
  assert.equal(await page.locator("[data-next]").count(), 0);

  await page.context().setOffline(true);
  await goBack(page);
  await button(page, UPDATE).click();
  await see(page.locator("[data-next]"), "Heating plant");
  assert.equal(await button(page, UPDATE).count(), 0);
  await page.goto(`/app/reports/${id}`);
  assert.equal(await field(page, "Work done").inputValue(), "Bled the radiators");
});
