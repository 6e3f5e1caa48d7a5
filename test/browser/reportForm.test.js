import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { button, field, see, siteForTests } from "../support/browser.js";
import { changeId, draftBody, submitReport } from "../support/samples.js";
import { until } from "../support/until.js";
import {
  dialog,
  fillEntry,
  fillIn,
  goBack,
  newReport,
  openAsFitter,
  reconnect,
  row,
  seeTotal,
  storedReport,
} from "./actions.js";

const site = siteForTests();

const valueOf = (scope, label) => field(scope, label).inputValue();

test("Times", async (t) => {
  const { page, worker } = await openAsFitter(site, t);
  await page.clock.setSystemTime(new Date("2027-03-01T00:30:00+01:00"));
  const id = await newReport(page);

  await t.test("a report begun at 00:30 has the local date", async () => {
    assert.equal(await valueOf(page, "Date"), "2027-03-01");
    await see(page, "01/03/2027");
  });

  await t.test("are read as people type them, or say why not", async () => {
    for (const spelling of ["7", "7:00", "07.00", "0700"]) {
      await fillEntry(page, { Start: spelling });
      assert.equal(await valueOf(page, "Start"), "07:00");
    }
    await fillEntry(page, { Start: "7.5" });
    await see(page, "Start: This could mean minutes or part of an hour.");
    assert.equal(await valueOf(page, "Start"), "7.5");
  });

  await t.test("cross midnight only once that is confirmed", async () => {
    const question = dialog(page, "Does this entry end the next day?");
    await fillEntry(page, { Start: "22:30", End: "1:00" });
    await button(question, "Correct the times").click();
    await see(page, "The end is before the start.");
    await seeTotal(page, "0 h 0 min");
    await fillEntry(page, { End: "1:15" });
    await button(question, "Ends the next day").click();
    await seeTotal(page, "2 h 45 min");
  });

  await t.test("count what really passed when the clocks change", async () => {
    await field(page, "Start").clear();
    await field(page, "Start").pressSequentially("2200");
    await fillEntry(page, { End: "6" });
    await seeTotal(page, "8 h 0 min");
    await fillIn(page, { Date: "2027-03-27" });
    await seeTotal(page, "7 h 0 min");
    await see(page, "The clocks go forward that night");
    await fillIn(page, { Date: "2026-10-24" });
    await seeTotal(page, "9 h 0 min");
    await see(page, "The clocks go back that night");
  });

  await t.test("that overlap get a warning, and the server adds them alike", async () => {
    await button(page, "Add time entry").click();
    await fillIn(row(page, "Entry 2"), { Start: "21", End: "23" });
    await see(row(page, "Entry 1"), "This overlaps another entry.");
    await seeTotal(page, "11 h 0 min");
    await button(page, "Save draft").click();
    await storedReport(worker, id, ({ totalMinutes }) => totalMinutes === 660);
  });
});

test("An assembly report", async (t) => {
  const { page, worker } = await openAsFitter(site, t);
  const description = field(page, "Work done");
  let id;

  await t.test("names all that Submit misses, and Sign warns of it", async () => {
    await newReport(page, { project: null });
    await button(page, "Assembly").click();
    await button(page, "Submit").click();
    assert.match(
      await dialog(page, "Not ready to submit").innerText(),
      /project is missing.*time entry is missing.*material line or a description.*signature is missing/s,
    );
    await button(page, "OK").click();
    await button(page, "Sign").click();
    await button(dialog(page, "Sign an incomplete report?"), "Keep editing").click();
    await goBack(page);
    await see(page, "On this device");
  });

  await t.test("takes a quantity with comma or point", async () => {
    id = await newReport(page);
    await button(page, "Assembly").click();
    await button(page, "Add material").click();
    for (const spelling of ["1,5", "1.5"]) {
      await fillIn(page, { Quantity: spelling });
      assert.equal(await valueOf(page, "Quantity"), "1.5");
    }
    await fillIn(page, { Description: "Pipe", Quantity: "1,2,3" });
    await see(page, "Quantity: Enter a number like 2.5.");
  });

  await t.test("keeps what it cannot accept, also over a restart", async () => {
    await description.fill("x".repeat(4001));
    await button(page, "Sign").click();
    assert.match(await dialog(page, "Not ready to sign").innerText(), /material line.*too long/s);
    await page.reload();
    await see(page, "At most 4000 characters.");
    assert.equal((await description.inputValue()).length, 4001);
    assert.equal(await valueOf(page, "Quantity"), "1,2,3");
  });

  const text = "Zażółć gęślą jaźń, and then the boiler was flushed twice.";
  await t.test("loses no character of fast typing, in mid-text either", async () => {
    await description.fill(".");
    await description.press("Home");
    await page.keyboard.type(text.slice(0, -1));
    assert.equal(await description.inputValue(), text);
    await goBack(page);
  });

  await t.test("shows another device's change, and builds on it", async () => {
    const mine = await storedReport(worker, id, (report) => report.description === text);
    await page.getByRole("button", { name: /Heating plant/ }).click();
    await field(page, "Quantity").focus();
    await worker.must("PUT", `/reports/${id}`, {
      ...mine,
      description: "From the tablet",
      materials: [{ ...mine.materials[0], quantity: "4" }],
      history: [...mine.history, changeId()],
      version: mine.version + 1,
    });
    await reconnect(page);
    await see(page, "From the tablet");
    assert.equal(await valueOf(page, "Quantity"), "4");

    await fillIn(page, { Unit: "m" });
    await goBack(page);
    const both = await storedReport(worker, id, ({ materials }) => materials[0].unit === "m");
    assert.deepEqual([both.description, both.materials[0].quantity], ["From the tablet", "4"]);
  });
});

test("Reports drops an untouched report, filters, and pages to the oldest", async (t) => {
  const { page, worker, project } = await openAsFitter(site, t);
  await newReport(page, { project: null });
  await goBack(page);
  await see(page, "No reports yet");

  await submitReport(worker, project.id, { date: "2026-01-05" });
  for (let count = 0; count < 44; count++)
    await worker.must("PUT", `/reports/${randomUUID()}`, draftBody(project.id));
  await reconnect(page);
  const rows = page.getByRole("button", { name: /Heating plant/ });
  const oldest = rows.filter({ hasText: "05/01/2026" });
  await see(page, "04/03/2027");
  assert.match(await rows.first().innerText(), /8 h 30 min.*04\/03\/2027 · Work time.*Draft/s);
  assert.equal(await oldest.count(), 0);
  await until(async () => {
    await rows.last().evaluate((last) => last.scrollIntoView());
    return oldest.count();
  });

  await button(page, "Signed").click();
  await see(page, "No report has this status.");
  await button(page, "Submitted").click();
  await oldest.waitFor();
  assert.equal(await rows.count(), 1);
});
