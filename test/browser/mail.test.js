import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { TRANSFER } from "@oranota/domain";
import { button, field, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { pdfText } from "../support/pdf.js";
import { submitReport } from "../support/samples.js";
import { startSmtp } from "../support/smtp.js";
import { createProjectForDraft } from "./accountActions.js";
import { fillEntry, newReport, seeStatus, sign } from "./actions.js";

const smtp = await startSmtp();
const site = siteForTests({ environment: { SMTP_URL: smtp.url } });
after(smtp.close);

// On a slow machine a mail's fate comes only with a regular pull.
const hear = (page, text) => see(page, text, { timeout: 3 * TRANSFER.pullIntervalMs });

async function compose(t) {
  const { admin, worker, project } = await createFirm(site.server);
  await admin.must("PUT", `/projects/${project.id}/contacts/${randomUUID()}`, {
    name: "Eva Linden",
    email: "eva@example.org",
  });
  await submitReport(worker, project.id, { description: "Replaced the mixing valve" });
  const page = await site.open(t);
  await signIn(page, worker);
  await page.getByRole("button", { name: "Heating plant" }).click();
  await button(page, "Send by e-mail").click();
  return page;
}

test("Acceptance check 10: E-mail send", async (t) => {
  const page = await compose(t);
  await field(page, "Recipients").fill("max@example.org ole@example");
  await button(page, "Send").click();
  await see(page, "“ole@example” is not a valid e-mail address.");

  const pasted = '"Ott, Max" <Max@Example.org>; ole@example.org\n MAX@example.org ,';
  await field(page, "Recipients").fill(pasted);
  await page.getByRole("button", { name: "eva@example.org" }).click();
  await field(page, "Message (optional)").fill("As agreed today.");
  await button(page, "Send").click();
  await hear(page, /^Sent$/);

  const mail = await smtp.mailTo("eva@example.org");
  assert.deepEqual(mail.recipients, ["max@example.org", "ole@example.org", "eva@example.org"]);
  assert.match(mail.text, /As agreed today\./);
  assert.match(await pdfText(mail.attachments[0].content), /Replaced the mixing valve/);
});

test("Retry sends nobody a mail twice, and a refused address can be corrected first", async (t) => {
  smtp.refusals.set("tpyo@example.org", 550);
  const page = await compose(t);
  await field(page, "Recipients").fill("right@example.org tpyo@example.org");
  await field(page, "Message (optional)").fill("Your copy");
  const ids = [];
  const error = { code: "MAIL_LIMIT_REACHED", message: "" };
  await page.route("**/emails", (route) => {
    ids.push(route.request().postDataJSON().id);
    return ids.length === 1 ? route.fulfill({ status: 422, json: { error } }) : route.continue();
  });
  await button(page, "Send").click();
  await see(page, "a new e-mail could arrive twice");
  await button(page, "Retry").click();
  await hear(page, "Not sent to: tpyo@example.org");
  await see(page, "An e-mail did not go out to all of its recipients.");
  assert.equal(ids[1], ids[0]);

  await button(page, "Retry").click();
  assert.equal(await field(page, "Recipients").inputValue(), "tpyo@example.org");
  await field(page, "Recipients").fill("typo@example.org");
  await button(page, "Send").click();
  assert.match((await smtp.mailTo("typo@example.org")).text, /Your copy/);
  assert.equal(smtp.mailsTo("right@example.org").length, 1);
});

test("a project, a report on it and a mail, all made offline, arrive in that order", async (t) => {
  const page = await site.open(t);
  await signIn(page, (await createFirm(site.server)).worker);
  await page.context().setOffline(true);
  await newReport(page, { project: null });
  await fillEntry(page);
  await createProjectForDraft(page, "Pump house");
  await sign(page);
  await button(page, "Submit and send").click();
  await field(page, "Recipients").fill("pump@example.org");
  await button(page, "Submit and send").click();
  await seeStatus(page, "Submitted");
  await see(page, /^Queued$/);

  const writes = new Set();
  page.on("request", (request) => {
    const route = new URL(request.url()).pathname.replace(/[\w-]{36}/, ":id");
    if (request.method() !== "GET" && !route.startsWith("/auth")) writes.add(route);
  });
  await page.context().setOffline(false);
  await hear(page, /^Sent$/);
  assert.deepEqual(
    [...writes],
    ["/projects/:id", "/reports/:id", "/reports/:id/attachments", "/reports/:id/emails"],
  );
  const mail = await smtp.mailTo("pump@example.org");
  assert.match(await pdfText(mail.attachments[0].content), /Pump house/);
});
