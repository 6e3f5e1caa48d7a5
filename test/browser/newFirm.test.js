import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { button, DESK, field, see, siteForTests } from "../support/browser.js";
import { pdfText } from "../support/pdf.js";
import { startSmtp } from "../support/smtp.js";
import { openTab } from "./accountActions.js";
import { dialog, fillEntry, goBack, newReport, pickFiles, seeStatus, sign } from "./actions.js";
import { csvCells, download, goTo, invite, listed, sendForm } from "./officeActions.js";

const CREATE_ORG = fileURLToPath(import.meta.resolve("@oranota/server/src/cli/createOrg.js"));

const smtp = await startSmtp();
const site = siteForTests({
  environment: { SMTP_URL: smtp.url, MAIL_FROM: "office@example.org" },
});
after(() => smtp.close());

async function createOrg(...options) {
  const { database, url } = site.server;
  const env = { ...process.env, DATABASE_URL: database.url, PUBLIC_URL: url };
  const { stdout } = await promisify(execFile)(process.execPath, [CREATE_ORG, ...options], { env });
  return stdout;
}

async function followInvitation(page, text) {
  await page.goto(/http\S+\/app\/invite\S+/.exec(text)[0]);
  await field(page, "New password").fill(randomUUID());
  await button(page, "Save and sign in").click();
}

test("a new firm gets from create-org to its first export inside the product", async (t) => {
  const office = await site.open(t, { viewport: DESK });
  await followInvitation(
    office,
    await createOrg("--name", "Dach & Co", "--email", "anna@example.org", "--language", "en"),
  );
  await see(office, "Nothing to review");

  await goTo(office, "Users");
  await invite(office, "Jan Kowal", " Jan@Example.org ");
  await see(office, "The invitation was sent to jan@example.org.");
  await button(office, "Done").click();

  await goTo(office, "Projects");
  await sendForm(office, "New project", {
    "Project name": "Roof repair",
    Customer: "Linden School",
  });
  await button(office, "Assign users").click();
  await listed(dialog(office), "Jan Kowal").click();
  await button(office, "Save").click();
  await sendForm(office, "Add contact", { Name: "Eva Linden", Phone: "0561 12345" });
  const plan = { name: "Łódź plan.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF") };
  await pickFiles(office, plan, "Add document");
  await button(office, "Upload").click();
  await button(office, "Delete: Łódź plan").waitFor();

  const phone = await site.open(t);
  await followInvitation(phone, (await smtp.mailTo("jan@example.org")).text);
  await openTab(phone, "Projects");
  await listed(phone, "Roof repair").click();
  await see(phone, "Eva Linden");
  assert.deepEqual(await download(phone, "Łódź plan"), { name: plan.name, bytes: plan.buffer });
  await goBack(phone);
  await openTab(phone, "Reports");
  await newReport(phone, { project: "Roof repair" });
  await fillEntry(phone);
  await sign(phone, { answer: "Submit" });
  await goBack(phone);
  await see(phone, /^synced$/i);

  await goTo(office, "Inbox");
  await listed(office, "Roof repair").click();
  await button(office, "Mark as reviewed").click();
  await see(office, "Nothing to review");
  await phone.reload();
  await seeStatus(phone, "Reviewed");

  const report = await download(office, "Print (PDF)");
  assert.match(report.name, /^Work-time report \d{6}-[\dA-F]{6}\.pdf$/);
  assert.match(await pdfText(report.bytes), /Dach & Co.*Roof repair.*8 h 30 min.*Eva Linden/);
  await button(office, "Export").click();
  const csv = await download(office, "Reports (CSV)");
  assert.deepEqual(csvCells(csv, ["Fitter", "Project", "Status", "Minutes"]), [
    ["Jan Kowal", "Roof repair", "Reviewed", "510"],
  ]);
  const timesheet = await download(office, "Timesheet (PDF)");
  assert.match(await pdfText(timesheet.bytes), /Jan Kowal.*Roof repair/);
});
