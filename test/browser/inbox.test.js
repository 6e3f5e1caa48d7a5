import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { button, DESK, field, PHONE, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import {
  listing,
  sampleEntry,
  sampleFile,
  sliceForm,
  submitReport,
  submittedBody,
} from "../support/samples.js";
import { openTab } from "./accountActions.js";
import { dialog } from "./actions.js";
import { csvCells, download, filterBy, goTo, listed, openOffice } from "./officeActions.js";

const site = siteForTests();

test("Acceptance check 11: Admin export", async (t) => {
  const { admin, worker, project } = await createFirm(site.server);
  for (const [date, end] of [
    ["2027-02-28", "16:00"],
    ["2027-03-01", "16:00"],
    ["2027-03-04", "11:45"],
    ["2027-03-07", "09:30"],
  ])
    await submitReport(worker, project.id, { date, entries: [sampleEntry({ end })] });
  const page = await openOffice(t, site, admin);
  await page.clock.setSystemTime("2027-03-07T20:00+01:00");

  await filterBy(page, "Period", "This week");
  await see(page, "3 reports · 14 h 45 min");
  await button(page, "Export").click();
  const file = await download(page, "Reports (CSV)");

  assert.equal(file.name, "Reports 2027-03-01_2027-03-07.csv");
  assert.deepEqual(csvCells(file, ["Date", "Minutes", "Hours"]).sort(), [
    ["2027-03-01", "510", "8.5"],
    ["2027-03-04", "255", "4.25"],
    ["2027-03-07", "120", "2"],
  ]);
});

test("an export leaves reviewed reports out only when asked to, and is never a portal's page", async (t) => {
  const { admin, worker, project } = await createFirm(site.server, { language: "de" });
  const { id } = await submitReport(worker, project.id);
  await admin.must("POST", `/reports/${id}/review`, {});
  await submitReport(worker, project.id);
  const page = await openOffice(t, site, admin);
  await see(page, "1 report · 8 h 30 min");

  await button(page, "Export").click();
  await see(dialog(page), "2 reports · 17 h 0 min");
  const all = await download(page, "Times (CSV)");
  assert.deepEqual(csvCells(all, ["Status"]).sort(), [["Reviewed"], ["Submitted"]]);

  await page.route(
    "**/times.csv?*",
    (route) => route.fulfill({ contentType: "text/html", body: "<h1>Guest network</h1>" }),
    { times: 1 },
  );
  await listed(page, "each time entry").click();
  await see(dialog(page), "This network may need a sign-in first");

  await button(dialog(page), "Not reviewed").click();
  await see(page, "Reviewed reports are left out");
  const part = await download(page, "Times (CSV)");
  assert.equal(part.name, "Times (Not reviewed).csv");
  assert.deepEqual(csvCells(part, ["Status"]), [["Submitted"]]);
});

test("the filter lives in the address, over pages, a reload and Back", async (t) => {
  const { admin, worker, project, addUser, addProject } = await createFirm(site.server);
  const other = await addUser({ displayName: "Ola Nowak" });
  const roof = await addProject({ name: "Roof" }, [other]);
  await submitReport(other, roof.id, { date: "2027-02-10" });
  for (let count = 0; count < 50; count++)
    await worker.must("PUT", `/reports/${randomUUID()}`, submittedBody(project.id));
  const page = await openOffice(t, site, admin, { viewport: PHONE });
  const address = () => Object.fromEntries(new URL(page.url()).searchParams);

  await see(page, "51 reports");
  await button(page, "Next").click();
  await listed(page, "Roof").waitFor();
  await filterBy(page, "Fitter", "Ola Nowak");
  await filterBy(page, "Project", "Roof");
  await filterBy(page, "Status", "All");
  await button(page, "Period: All dates").click();
  await field(page, "From").fill("2027-02-10");
  await field(page, "To").fill("2027-02-02");
  await see(page, "The end is before the start.");
  await field(page, "To").fill("2027-02-28");
  await button(page, "Done").click();
  const filter = {
    from: "2027-02-10",
    to: "2027-02-28",
    userId: other.id,
    projectId: roof.id,
    status: "all",
  };
  assert.deepEqual(address(), filter);

  await page.reload();
  await listed(page, "Roof").click();
  await button(page, "Mark as reviewed").waitFor();
  await page.goBack();
  await goTo(page, "Users");
  await button(page, "Invite").waitFor();
  await page.goBack();
  await see(page, "1 report · 8 h 30 min");
  assert.deepEqual(address(), filter);

  await page.goto("/app/office/inbox?from=2027-02-30&to=soon&userId=7&status=draft&open=x");
  await see(page, "51 reports");
  await page.goto(`/app/office/inbox?projectId=${randomUUID()}`);
  await button(page, "Show reviewed reports too").click();
  await button(page, "Show all reports").click();
  await see(page, "51 reports");
});

test("a month is reviewed by keyboard, and stays chosen when nothing is left", async (t) => {
  const { admin, worker, project } = await createFirm(site.server);
  for (const date of ["2027-02-25", "2027-02-26", "2027-03-01"])
    await submitReport(worker, project.id, { date });
  const page = await openOffice(t, site, admin);
  await page.goto("/app/office/inbox?from=2027-02-01&to=2027-02-28");
  const focused = (locator) => locator.and(page.locator(":focus"));

  await listed(page, "26/02/2027").focus();
  for (const day of ["26/02/2027", "25/02/2027"]) {
    await focused(listed(page, day)).press("Enter");
    await button(page, "Mark as reviewed").waitFor();
    await page.keyboard.press("Tab");
    await focused(button(page, "Close")).waitFor();
    await button(page, "Mark as reviewed").press("Enter");
    await focused(button(page, "Done")).press("Enter");
  }

  await button(page, "Show reviewed reports too").click();
  await see(page, "2 reports · 17 h 0 min");
});

test("the inbox shows files on their way, and their arrival without being asked", async (t) => {
  const { admin, worker, project } = await createFirm(site.server);
  const note = sampleFile("voice");
  const attachments = [listing(note)];
  const path = `/reports/${randomUUID()}`;
  await worker.must("PUT", path, submittedBody(project.id, { attachments }));
  const page = await site.open(t, { viewport: DESK });
  await page.clock.install();
  await signIn(page, admin);
  await see(page, "1 voice note · 0:10");
  await see(page, "2 files on their way");

  await worker.must("POST", `${path}/attachments`, sliceForm(attachments[0].id, note.bytes));
  await page.clock.fastForward("15");
  await see(page, "1 file on its way");
});

test("without the server the office sees its last answers with their age, and changes nothing", async (t) => {
  const { admin, worker, project } = await createFirm(site.server);
  await submitReport(worker, project.id, { description: "Pump replaced" });
  const page = await openOffice(t, site, admin);
  await listed(page, "Heating plant").click();
  await see(page, "Pump replaced");
  const address = page.url();
  // This is read from the database, and so after the answers were written to it.
  await openTab(page, "Reports");
  await see(page, "No reports yet");

  await page.route("**", (route) =>
    route.request().resourceType() === "xhr" ? route.abort() : route.continue(),
  );
  await page.clock.setSystemTime(Date.now() + 2 * 3600_000);
  await page.goto(address);
  await see(page, "Not up to date. Last loaded 2 hours ago");
  await see(page, "1 report · 8 h 30 min");
  await see(page, "Pump replaced");
  await button(page, "Mark as reviewed").click();
  await see(page, "There is no connection to the server.");

  await page.context().setOffline(true);
  await page.unrouteAll();
  await submitReport(worker, project.id);
  await page.context().setOffline(false);
  await see(page, "2 reports · 17 h 0 min");
  await see(page, "Not up to date", { state: "detached" });
});

test("a fitter has no office, not even by its address", async (t) => {
  const { worker } = await createFirm(site.server);
  const page = await openOffice(t, site, worker);
  for (const path of ["users", `inbox/${randomUUID()}`]) {
    await page.goto(`/app/office/${path}`);
    await see(page, "No reports yet");
    assert.equal(await page.getByRole("tab").count(), 3);
  }
});
