import assert from "node:assert/strict";
import { truncateSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { LIMITS } from "@oranota/domain";
import { button, field, see, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { scratchFolder } from "../support/folders.js";
import { submitReport } from "../support/samples.js";
import { openTab } from "./accountActions.js";
import { dialog, pickFiles } from "./actions.js";
import { goTo, invite, listed, openOffice, sendForm } from "./officeActions.js";

const site = siteForTests();

function fileOfSize(sizeBytes) {
  const file = path.join(scratchFolder(), "Plan.pdf");
  writeFileSync(file, "");
  truncateSync(file, sizeBytes);
  return file;
}

test("statistics add the hours up by project, fitter and week", async (t) => {
  const { admin, worker, project, addProject } = await createFirm(site.server);
  const roof = await addProject({ name: "Roof" }, [worker]);
  await submitReport(worker, project.id, { date: "2021-01-03" });
  await submitReport(worker, roof.id, { date: "2021-01-12" });
  await submitReport(admin, roof.id, { date: "2021-01-13" });
  const page = await openOffice(t, site, admin);
  async function totalsBy(name) {
    await button(page, name).click();
    return page.getByRole("cell").allTextContents();
  }

  await goTo(page, "Statistics");
  await see(page, "No reports in this period");
  await field(page, "From").fill("2021-01-01");
  await see(page.getByRole("img", { name: "Hours per project" }), "17:00");
  const total = ["Total", "3", "25:30"];
  assert.deepEqual(await totalsBy("Project"), [
    "Roof",
    "2",
    "17:00",
    "Heating plant",
    "1",
    "8:30",
    ...total,
  ]);
  assert.deepEqual(await totalsBy("Fitter"), [
    "Jan Kowal",
    "2",
    "17:00",
    "Anna Berger",
    "1",
    "8:30",
    ...total,
  ]);
  assert.deepEqual(await totalsBy("Week"), [
    "Week 53, 2020",
    "8:30",
    "Week 2, 2021",
    "17:00",
    "Total",
    "25:30",
  ]);
});

test("a project whose answer is lost keeps what was typed, and is created once", async (t) => {
  const { admin } = await createFirm(site.server);
  const page = await openOffice(t, site, admin);
  await goTo(page, "Projects");
  await sendForm(page, "New project", { Customer: "Linden School" });
  await see(page, "Please fill this in.");

  await page.route("/projects/*", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, "Project name").fill("Rof");
  await page.keyboard.press("Enter");
  await see(dialog(page), "There is no connection to the server.");
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await page.goBack();
  await button(page, "Export").click({ trial: true });
  await page.goForward();
  await field(page, "Project name").fill("Roof");
  await button(page, "Save").click();
  await button(page, "Archive").waitFor();

  const { projects } = await admin.must("GET", "/admin/projects");
  assert.deepEqual(
    projects.map(({ name }) => name),
    ["Heating plant", "Roof"],
  );
  assert.equal(projects[1].customerName, "Linden School");
  await openTab(page.getByRole("tablist", { name: "On site" }), "Projects");
  await button(page, "New project here").waitFor();
  await listed(page, "Roof").waitFor();
});

test("a project is edited, archived and brought back, and loses contacts and documents", async (t) => {
  const { admin, project } = await createFirm(site.server);
  const stored = () => admin.must("GET", `/projects/${project.id}`);
  const page = await openOffice(t, site, admin);
  await goTo(page, "Projects");
  await listed(page, "Heating plant").click();

  await sendForm(page, "Edit", { "Project name": "Boiler", "Project number": "" });
  await button(page, "Archive").click();
  await see(page, "No active projects");
  await button(page, "Bring back").click();
  await listed(page, "Boiler").waitFor();

  await sendForm(page, "Add contact", { Name: "Eva" });
  await pickFiles(page, fileOfSize(LIMITS.documentBytes + 1), "Add document");
  await see(page, "A document can be 25 MB at most.");
  await pickFiles(page, fileOfSize(0), "Add document");
  await see(page, "This file is empty.");
  await pickFiles(page, fileOfSize(1_000_000), "Add document");
  await button(page, "Upload").click();
  for (const name of ["Plan", "Eva"]) {
    await button(page, `Delete: ${name}`).click();
    await button(dialog(page), "Delete").click();
    await see(page, new RegExp(`^${name}$`), { state: "detached" });
  }

  const { number, status, contacts, documents } = await stored();
  assert.deepEqual([number, status, contacts, documents], [null, "active", [], []]);
});

test("users are invited without a mail server, promoted and deactivated, but not the last admin", async (t) => {
  const { admin, worker } = await createFirm(site.server);
  const page = await openOffice(t, site, admin, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  async function deactivate(name) {
    await listed(page, name).click();
    await button(page, "Deactivate").click();
    await button(dialog(page, `Deactivate ${name}?`), "Deactivate").click();
  }
  async function giveRole(role) {
    await button(page, role).click();
    await button(page, "Change role").click();
  }

  await goTo(page, "Users");
  await invite(page, "Ola Nowak", worker.email);
  await see(page, "This e-mail address already has an account.");
  await field(page, "E-mail address").fill("ola@example.org");
  await button(page, "Send invitation").click();
  await see(page, "The invitation could not be mailed.");
  await button(page, "Done").click();
  await listed(page, "Ola Nowak").click();
  await button(page, "Copy link").click();
  await see(page, "Link copied");
  const link = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  const { email } = await admin.must("POST", "/auth/invitation", {
    code: link.searchParams.get("code"),
  });
  assert.equal(email, "ola@example.org");
  await button(page, "Close").click();

  await deactivate("Anna Berger");
  await see(page, "The firm needs at least one active administrator.");
  await button(page, "Close").click();
  await deactivate("Jan Kowal");
  await button(page, "Reactivate").waitFor();
  assert.equal((await worker.call("GET", "/reports")).status, 401);
  await button(page, "Reactivate").click();
  await see(dialog(page), /^Active$/);
  await giveRole("Administrator");
  await page.getByRole("button", { name: "Administrator", pressed: true }).waitFor();
  await button(page, "Close").click();

  await listed(page, "Anna Berger").click();
  await giveRole("Fitter");
  await see(page, "No reports yet");
  assert.equal(await page.getByRole("tab").count(), 3);
});
