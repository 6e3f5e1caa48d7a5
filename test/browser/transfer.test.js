import assert from "node:assert/strict";
import { test } from "node:test";
import { button, field, see, siteForTests } from "../support/browser.js";
import { changeId, submittedBody } from "../support/samples.js";
import {
  attachPhotos,
  dialog,
  fillEntry,
  fillIn,
  goBack,
  newReport,
  openAsFitter,
  photoFile,
  sign,
  storedReport,
} from "./actions.js";

const site = siteForTests();

test("a report shows how far it has come, and the Transfer screen what waits, why and until when", async (t) => {
  const { page } = await openAsFitter(site, t);
  const answers = [null, [503, "UNAVAILABLE"], [415, "WRONG_FILE_TYPE"]];
  await newReport(page);
  await page.context().setOffline(true);
  await fillEntry(page);
  await attachPhotos(page, [await photoFile(), await photoFile("gold")]);
  await sign(page, { answer: "Submit" });
  await see(page, "Submitted, not yet at the office");
  await see(page, "0 of 3 files");

  await page.route("**/attachments", (route) => {
    const [status, code] = answers.shift() ?? [];
    return status
      ? route.fulfill({ status, json: { error: { code, message: code } } })
      : route.continue();
  });
  await page.context().setOffline(false);
  await see(page, "Received by the office");
  await see(page, "1 of 3 files");
  await button(page, "Failed").click();
  await see(page, "The file is not of the expected kind.");
  await see(page, "The server was not available.");
  await see(page, /Next try at \d\d:\d\d/);

  await button(page, "Go on without this file").click();
  await button(dialog(page, "Go on without this file"), "Go on without this file").click();
  await button(page, "Sync now").click();
  await see(page, "Everything is at the office.");
  await see(page, /Last sync: \d\d\/\d\d\/\d{4}/);
  await goBack(page);
  await see(page, "1 file could not be transferred and is missing.");
});

test("a worker whose edit meets a reviewed report is told, sees both versions and keeps their own", async (t) => {
  const { page, worker, admin, project } = await openAsFitter(site, t);
  const id = await newReport(page);
  const { history } = await storedReport(worker, id, () => true);
  await page.context().setOffline(true);
  await fillIn(page, { "Work done": "From the cellar" });
  await button(page, "Save draft").click();
  await worker.must(
    "PUT",
    `/reports/${id}`,
    submittedBody(project.id, {
      history: [...history, changeId()],
      description: "From the tablet",
    }),
  );
  await admin.must("POST", `/reports/${id}/review`);
  await page.context().setOffline(false);

  await button(page, "Failed").click();
  await see(page, "The office has already reviewed this report");
  await button(page, "Compare versions").click();
  await see(page, "From the tablet");
  await button(page, "On this device").click();
  await see(page, "From the cellar");
  await button(page, "Keep mine as a new draft").click();
  await see(page, "these hours are reported twice");
  await button(dialog(page, "Keep mine as a new draft"), "Keep mine as a new draft").click();

  assert.equal(await field(page, "Work done").inputValue(), "From the cellar");
  await page.waitForURL((url) => !url.pathname.includes(id));
  const copy = await storedReport(worker, page.url().split("/").at(-1), () => true);
  assert.deepEqual([copy.status, copy.description], ["draft", "From the cellar"]);
  assert.equal((await admin.must("GET", `/reports/${id}`)).description, "From the tablet");
});
