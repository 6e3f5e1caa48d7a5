import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { button, field, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { submitReport } from "../support/samples.js";
import { openTab } from "./accountActions.js";
import { dialog, fillIn, goBack, newReport } from "./actions.js";

const site = siteForTests();

const card = (scope, name) => scope.getByRole("button", { name });

async function openProjects(t, pageOptions) {
  const firm = await createFirm(site.server);
  const page = await site.open(t, pageOptions);
  await signIn(page, firm.worker);
  await openTab(page, "Projects");
  return { ...firm, page };
}

/** Saves the new project, and gives it as the server stored it. */
async function save(page) {
  const answer = page.waitForResponse(/\/projects\/[\w-]{36}$/);
  await button(page, "Save").click();
  return (await answer).json();
}

test("Acceptance check 8: Project at location", async (t) => {
  const { page, worker } = await openProjects(t, {
    permissions: ["geolocation"],
    geolocation: { latitude: 51.31271, longitude: 9.47975, accuracy: 12 },
  });
  await button(page, "New project here").click();
  await see(page, "Accurate to about 12 m");
  await field(page, "Project name").fill("Roof repair");
  const { name, lat, lng, assignedUserIds } = await save(page);
  assert.deepEqual([name, lat, lng], ["Roof repair", 51.31271, 9.47975]);
  assert.deepEqual(assignedUserIds, [worker.id]);

  await newReport(page, { project: null });
  await button(page, "Project: Roof repair").click();
  await see(card(dialog(page, "Project"), "Roof repair"), "51.31271, 9.47975");
});

test("Acceptance check 9: Location denied", async (t) => {
  const { page } = await openProjects(t, { permissions: [] });
  await button(page, "New project here").click();
  await see(page, "Oranota needs access to your location");
  await field(page, "Site address").fill("Mühlweg 3, Fulda");
  await button(page, "Save").click();
  await see(page, "Please fill this in.");
  await page.goBack();
  await button(dialog(page, "Discard what you typed?"), "Keep editing").click();

  await field(page, "Project name").fill("Barn door");
  const { address, lat, lng } = await save(page);
  assert.deepEqual([address, lat, lng], ["Mühlweg 3, Fulda", null, null]);
  await goBack(page);
  await button(page, "New project here").click();
  await field(page, "Project name").fill("A slip");
  await page.goBack();
  await button(page, "Discard").click();
  await page.waitForURL("/app/projects");
  await see(card(page, "Barn door"), "Mühlweg 3, Fulda");
});

test("the form works while a position never comes, and the search ends after 15 s", async (t) => {
  const { page } = await openProjects(t, { permissions: ["geolocation"] });
  await page.clock.install();
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => (globalThis.wasAskedForPosition = true);
  });
  await button(page, "New project here").click();
  await see(page, "Finding your position…");
  await fillIn(page, { "Project name": "Cellar", "Customer (optional)": "Ott" });
  await page.waitForFunction(() => globalThis.wasAskedForPosition);
  await page.clock.fastForward(15_000);
  await see(page, "No position");
  const { customerName, lat } = await save(page);
  assert.deepEqual([customerName, lat], ["Ott", null]);
});

test("a project is found as typed, and has its contacts, documents and reports", async (t) => {
  const { page, admin, worker, project, addProject } = await openProjects(t);
  const plan = randomBytes(300_000);
  const upload = new FormData();
  upload.set("id", randomUUID());
  upload.set("title", "Floor plan");
  upload.set("file", new Blob([plan]), "plan.dwg");
  await admin.must("POST", `/projects/${project.id}/documents`, upload);
  await admin.must("PUT", `/projects/${project.id}/contacts/${randomUUID()}`, {
    name: "Eva Linden",
    phone: "0561 1234",
  });
  await submitReport(worker, project.id);
  await addProject({ name: "Hala Łódź" }, [worker]);
  await page.reload();

  await field(page, "Search").fill("LODZ");
  await card(page, "Hala Łódź").waitFor();
  await card(page, "Heating plant").waitFor({ state: "hidden" });
  await field(page, "Search").fill("lindenstrasse");
  await card(page, "Heating plant").click();
  await button(page, "Call: 0561 1234").waitFor();
  await card(page, "8 h 30 min").waitFor();

  for (const isOffline of [false, true]) {
    await page.context().setOffline(isOffline);
    const [file] = await Promise.all([
      page.waitForEvent("download"),
      card(page, "Floor plan").click(),
    ]);
    assert.equal(file.suggestedFilename(), "plan.dwg");
    assert.deepEqual(await readFile(await file.path()), plan);
    await see(card(page, "Floor plan"), "On this device");
  }

  await admin.must("PATCH", `/projects/${project.id}`, { status: "archived" });
  await page.context().setOffline(false);
  await see(page, "The office has archived this project.");
  await goBack(page);
  await see(page, "Nothing matches your search.");
  await openTab(page, "Reports");
  await card(page, "Heating plant").waitFor();
});
