// A fitter who is quicker than the app.
import assert from "node:assert/strict";
import { test } from "node:test";
import { button, field, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { dialog, fillEntry, newReport, openAsFitter, row } from "./actions.js";

const site = siteForTests();

/** Presses `target`, and the instant that a dialog opens, whatever is on top at its button `at`, or in the corner. */
const pressTwice = (target, at) =>
  target.evaluate(
    (element, label) =>
      new Promise((resolve) => {
        const { document, MutationObserver } = globalThis;
        new MutationObserver((_changes, observer) => {
          const buttons = [...document.querySelectorAll("[aria-modal] [role=button]")];
          if (buttons.length === 0) return;
          const { x = 0, y = 0 } =
            buttons.find((each) => each.textContent === label)?.getBoundingClientRect() ?? {};
          document.elementFromPoint(x + 24, y + 24).click();
          resolve(observer.disconnect());
        }).observe(document.body, { childList: true, subtree: true });
        element.click();
      }),
    at,
  );

test("a double tap neither answers a question nor closes a sheet", async (t) => {
  const { page } = await openAsFitter(site, t);
  await newReport(page, { project: null });
  await pressTwice(page.getByRole("button", { name: "Project:" }));
  await dialog(page, "Project").getByRole("button", { name: "Heating plant" }).click();

  await fillEntry(page);
  await pressTwice(button(page, "Delete “Entry 1”"), "Delete");
  await button(dialog(page), "Cancel").click();
  await see(row(page, "Entry 1"), "8 h 30 min");
});

test("a new device does not claim to have nothing before the office has answered", async (t) => {
  const [{ worker }, page] = await Promise.all([createFirm(site.server), site.open(t)]);
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.route(
    ({ pathname }) => ["/projects", "/reports"].includes(pathname),
    (route) => answered.then(() => route.continue()),
  );
  await signIn(page, worker);
  await newReport(page, { project: null });
  await page.getByRole("button", { name: "Project:" }).click();
  await see(dialog(page, "Project"), "Loading");
  assert.equal(await page.getByText(/No reports yet|no projects yet/).count(), 0);

  answer();
  await see(dialog(page, "Project"), "Heating plant");
});

test("on slow storage the pad opens with the last keystroke, so no stroke is wiped", async (t) => {
  const { page } = await openAsFitter(site, t);
  await newReport(page);
  await fillEntry(page);
  // SQLite runs in a worker.
  await page.evaluate(() => {
    const { prototype } = globalThis.Worker;
    const { postMessage } = prototype;
    prototype.postMessage = function (...message) {
      setTimeout(() => postMessage.apply(this, message), 40);
    };
  });
  await field(page, "Activity").fill("Pump replaced");
  await button(page, "Sign").click();
  const firstSight = await page.waitForFunction(() => {
    const { innerText } = globalThis.document.body;
    return innerText.includes("Please sign here") && innerText;
  });
  assert.match(await firstSight.jsonValue(), /Pump replaced/);
});
