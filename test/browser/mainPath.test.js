import assert from "node:assert/strict";
import { test } from "node:test";
import { button, DESK, field, see, signIn, siteForTests } from "../support/browser.js";
import {
  attachPhotos,
  dialog,
  drawSignature,
  fillEntry,
  goBack,
  newReport,
  openAsFitter,
  photoFile,
  seeStatus,
  seeTotal,
  sign,
  storedReport,
} from "./actions.js";

const site = siteForTests();

test("A fitter's first report", async (t) => {
  const { page, worker } = await openAsFitter(site, t);
  let id;

  await t.test("Acceptance check 1: Empty start", async () => {
    await see(page, "No reports yet – tap + to create one");
    assert(await button(page, "New report").isVisible());
  });

  await t.test("Acceptance check 2: Hours total", async () => {
    id = await newReport(page);
    await seeTotal(page, "0 h 0 min");
    await fillEntry(page, { Start: "07:00", End: "16:00", "Break (min)": "30" });
    await seeTotal(page, "8 h 30 min");
  });

  await t.test("Acceptance check 3: Submit blocked", async () => {
    await button(page, "Submit").click();
    await see(dialog(page, "Not ready to submit"), "The customer’s signature is missing.");
    await button(page, "Cancel").click();
    await page.reload();
    await seeStatus(page, "Draft");
  });

  await t.test("Acceptance check 4: Signing", async () => {
    await button(page, "Sign").click();
    await field(page, "Your name").fill("Eva Linden");
    await drawSignature(page);
    await button(page, "Confirm").click();
    await button(page, "Later").click();
    await seeStatus(page, "Signed");
    const { signature } = await storedReport(worker, id, ({ status }) => status === "signed");
    assert.equal(signature.signerName, "Eva Linden");
  });

  await t.test("Acceptance check 5: Edit after signing", async () => {
    await button(page, "Edit").click();
    await see(page, "The signature is removed");
    await button(page, "Cancel").click();
    await seeStatus(page, "Signed");
    assert.equal(await field(page, "End").count(), 0);

    await button(page, "Edit").click();
    await button(page, "Remove signature and edit").click();
    await fillEntry(page, { End: "17" });
    await seeStatus(page, "Draft");
    await button(page, "Save draft").click();
    const edited = await storedReport(worker, id, ({ totalMinutes }) => totalMinutes === 570);
    assert.deepEqual([edited.status, edited.signature, edited.attachments], ["draft", null, []]);
  });
});

test("Acceptance check 6: Offline creation", async (t) => {
  const { page, admin } = await openAsFitter(site, t);
  // This also waits for the project to reach the device.
  await newReport(page);
  await button(page, "Delete report").click();
  await button(page, "Delete").click();
  await see(page, "No reports yet");

  await page.context().setOffline(true);
  await see(page, "Offline.");
  await newReport(page);
  await fillEntry(page);
  await attachPhotos(page, [await photoFile("teal"), await photoFile("peru")]);
  await sign(page, { answer: "Submit" });
  await goBack(page);
  await button(page, "New report").waitFor();
  await see(page, /^Pending$/);
  assert.deepEqual((await admin.must("GET", "/admin/reports")).reports, []);

  await page.context().setOffline(false);
  await see(page, /^Synced$/, { timeout: 60_000 });

  const office = await site.open(t, { viewport: DESK });
  await signIn(office, admin);
  await office.getByRole("button", { name: /Heating plant/ }).click();
  for (const name of ["Photo 1", "Photo 2", "Signature of Eva Linden"]) {
    const width = await office
      .locator(`img[alt="${name}"]`)
      .evaluate((image) => image.decode().then(() => image.naturalWidth));
    assert(width >= 320, name);
  }
});
