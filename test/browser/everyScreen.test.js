import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import axe from "axe-core";
import { DESK, PHONE, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm, newAddress } from "../support/firm.js";
import { dialog } from "./actions.js";
import { listed } from "./officeActions.js";
import { furnish, tourAsFitter, tourAsOffice, tourAsVisitor, tourOfConflict } from "./tour.js";

const site = siteForTests();

// Node cannot import the screens, so the routes are read as text.
const ROUTES = readFileSync(new URL("../../app/src/navigators/routes.js", import.meta.url), "utf8");
const PATHS = [...ROUTES.matchAll(/\bpath: "(.*?)"/g)].map(([, path]) => `/app/${path}`);

// What Chromium itself logs of the requests that the conflict needs to fail.
const OF_THE_CONFLICT = /^Failed to load resource: .*(ERR_INTERNET_DISCONNECTED|status of 409)/;

const drawn = () =>
  new Promise((resolve) =>
    globalThis.requestAnimationFrame(() =>
      globalThis.requestIdleCallback(resolve, { timeout: 500 }),
    ),
  );

async function graveFindings() {
  const { violations } = await globalThis.axe.run({ resultTypes: ["violations"], preload: false });
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

test("no screen or sheet has a serious fault of access or logs an error, on a phone or a desk", async (t) => {
  const firm = await createFirm(site.server);
  const { draft } = await furnish(firm);
  const visited = new Set();
  const faults = [];

  async function open() {
    const page = await site.open(t);
    await page.addInitScript(axe.source);
    page.on("console", (message) => {
      if (message.type() === "error" && !OF_THE_CONFLICT.test(message.text()))
        faults.push(`${page.url()}: ${message.text()}`);
    });

    async function check(name, text, { viewports = [DESK, PHONE], reopen } = {}) {
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await page.evaluate(drawn);
        // A sheet closes if the other width moves its field elsewhere.
        if (reopen && !(await dialog(page).isVisible())) await reopen();
        await see(page, text);
        for (const finding of await page.evaluate(graveFindings))
          faults.push(`${name} at ${viewport.width}, ${finding}`);
      }
      visited.add(new URL(page.url()).pathname.replace(/[\w-]{36}/, ":id"));
    }

    async function visit(name, target, text, { isSheet } = {}) {
      async function show() {
        await target.click();
        await see(isSheet ? dialog(page) : page, text);
      }
      await show();
      await check(name, text, { reopen: isSheet && show });
    }
    return { page, check, visit };
  }

  await t.test("a visitor's", async () => {
    const { page, check, visit } = await open();
    await page.goto("/");
    await check("Welcome", "Try demo");
    await tourAsVisitor(page, visit);
    const invited = { email: newAddress(), displayName: "Mia Roth", role: "worker" };
    await page.goto((await firm.admin.must("POST", "/users", invited)).invitationUrl);
    await check("Invitation", "has invited you");
  });

  await t.test("a fitter's", async () => {
    const { page, visit } = await open();
    await signIn(page, firm.worker);
    await tourAsFitter(page, visit);
    await tourOfConflict(page, visit, { ...firm, draft });
  });

  await t.test("the office's", async () => {
    const { page, check, visit } = await open();
    await signIn(page, firm.admin);
    await tourAsOffice(page, visit);
    await page.setViewportSize(DESK);
    await see(page, "On site");
    await listed(page, "Heating plant").last().click();
    await check("Report beside the inbox", "Eva Linden", { viewports: [DESK] });
  });

  assert.deepEqual(faults, []);
  assert.deepEqual([...visited].sort(), PATHS.sort());
});
