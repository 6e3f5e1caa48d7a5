import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { after, before } from "node:test";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import { startServer } from "./server.js";

export const WEB_ROOT = fileURLToPath(new URL("../../app/dist", import.meta.url));
export const PHONE = { width: 360, height: 740 };
export const DESK = { width: 1280, height: 800 };

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? candidates.find(existsSync);
  assert(found, "Chromium is not on the PATH: install it, or set CHROMIUM to its program file.");
  return found;
}

/** For Playwright's `launch` and `launchPersistentContext`. */
export const launchOptions = (args = []) => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--no-first-run",
    "--disable-gpu",
    ...args,
  ],
});

export const CONTEXT_OPTIONS = {
  viewport: PHONE,
  locale: "en-GB",
  timezoneId: "Europe/Berlin",
  reducedMotion: "reduce",
};

/** The built app on the real server, and a Chromium. `newPage(options)` is a new device each time. */
export async function startSite({ args, ...serverOptions } = {}) {
  assert(existsSync(WEB_ROOT), "The browser app is not built: run npm run build.");
  const [server, browser] = await Promise.all([
    startServer({ webRoot: WEB_ROOT, ...serverOptions }),
    chromium.launch(launchOptions(args)),
  ]);
  return {
    server,
    async newPage(options) {
      // The offline start has its own tests. For the others, filling its cache would only take time.
      const context = await browser.newContext({
        ...CONTEXT_OPTIONS,
        baseURL: server.url,
        serviceWorkers: "block",
        ...options,
      });
      return context.newPage();
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

/** A site for one test file. `open(t, options)` gives a page whose uncaught errors fail the test `t`. */
export function siteForTests(options) {
  const site = {
    async open(t, pageOptions) {
      const page = await site.newPage(pageOptions);
      const errors = [];
      page.on("pageerror", (error) => errors.push(error));
      t.after(async () => {
        await page.context().close();
        assert.deepEqual(errors, []);
      });
      return page;
    },
  };
  before(async () => Object.assign(site, await startSite(options)));
  after(() => site.close());
  return site;
}

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const field = (scope, name) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });

/** Waits until the text shows. */
export const see = (scope, text, options) =>
  scope.getByText(text).filter({ visible: true }).first().waitFor(options);

export async function signIn(page, { email, password }) {
  await page.goto("/app/sign-in");
  await page.locator("input[inputmode=email]").fill(email);
  await page.locator("input[type=password]").fill(password);
  await page.keyboard.press("Enter");
  await page.getByRole("tab").first().waitFor();
}
