// What a fitter does with a report, on a page in English.
import sharp from "sharp";
import { button, field, see, signIn } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { until } from "../support/until.js";

/** A new firm, and a `page` on which its worker is signed in. */
export async function openAsFitter(site, t, { language, ...pageOptions } = {}) {
  const [firm, page] = await Promise.all([
    createFirm(site.server, { language }),
    site.open(t, pageOptions),
  ]);
  await signIn(page, firm.worker);
  return { ...firm, page };
}

/** Waits until the server's version of a report `isReady`, and gives it. */
export const storedReport = (person, id, isReady) =>
  until(async () => {
    const { status, body } = await person.call("GET", `/reports/${id}`);
    return status === 200 && isReady(body) && body;
  });

export const dialog = (page, name) => page.getByRole("dialog", { name });

/** An entry or a material line, by a name like "Entry 1". */
export const row = (page, name) => page.getByRole("group", { name, exact: true });

export const seeTotal = (page, text) =>
  page.getByRole("status", { name: "Total" }).getByText(text, { exact: true }).waitFor();

/** Waits until the open report shows this status. */
export const seeStatus = (page, status) => see(page, new RegExp(`^${status}$`));

export const goBack = (page) => button(page, "Back").click();

export async function chooseProject(page, name) {
  await page.getByRole("button", { name: "Project:" }).click();
  await dialog(page, "Project").getByRole("button", { name }).click();
}

/** From Reports, starts a report on `project`, or on none for null, and gives its id. */
export async function newReport(page, { project = "Heating plant" } = {}) {
  await button(page, "New report").click();
  await page.waitForURL(/reports\/[\w-]{36}$/);
  if (project) await chooseProject(page, project);
  return page.url().split("/").at(-1);
}

/** Types `values`, by their fields' labels, leaving each field afterwards. */
export async function fillIn(scope, values) {
  for (const [label, text] of Object.entries(values)) {
    await field(scope, label).fill(text);
    await field(scope, label).blur();
  }
}

/** By default 8 h 30 min. */
export const fillEntry = (page, values = { Start: "07:00", End: "16:00", "Break (min)": "30" }) =>
  fillIn(row(page, "Entry 1"), values);

export const photoFile = async (background = "teal") => ({
  name: `${background}.jpg`,
  mimeType: "image/jpeg",
  buffer: await sharp({ create: { width: 320, height: 240, channels: 3, background } })
    .jpeg()
    .toBuffer(),
});

/** In the open Attachments sheet, hands `files` to the library or, `from` "Take photo", the camera. */
export async function pickFiles(page, files, from = "From library") {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, from).click(),
  ]);
  await chooser.setFiles(files);
}

/** Attaches the open draft's first photos. */
export async function attachPhotos(page, files, from) {
  const sheet = dialog(page, "Attachments");
  await button(page, "Attach photo").click();
  await pickFiles(page, files, from);
  await button(sheet, `Photo ${files.length}`).waitFor();
  await button(sheet, "Close").click();
}

export const signaturePad = (page) => page.getByRole("img", { name: "Signature pad" });

export async function drawSignature(page, pad = signaturePad(page)) {
  await pad.hover({ position: { x: 30, y: 100 } });
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.down();
  for (const [index, share] of [0.2, 0.7, 0.3, 0.65, 0.45, 0.55].entries())
    await page.mouse.move(x + (width * (index + 2)) / 8, y + height * share);
  await page.mouse.up();
}

/** Signs the open, complete draft, and answers the offer to submit it with "Later" or "Submit". */
export async function sign(page, { name = "Eva Linden", answer = "Later" } = {}) {
  await button(page, "Sign").click();
  await field(page, "Your name").fill(name);
  await drawSignature(page);
  await button(page, "Confirm").click();
  await button(dialog(page, "Submit the report now?"), answer).click();
  await seeStatus(page, answer === "Later" ? "Signed" : "Submitted");
}

/** Submits the open, signed report. */
export async function submit(page) {
  await button(page, "Submit").click();
  await seeStatus(page, "Submitted");
}

/** Takes the network away and gives it back, which starts a sync. */
export async function reconnect(page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.context().setOffline(false);
}
