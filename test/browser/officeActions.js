// What the office does, on a page in English.
import { buffer } from "node:stream/consumers";
import { button, DESK, signIn } from "../support/browser.js";
import { openTab } from "./accountActions.js";
import { dialog, fillIn } from "./actions.js";

export async function openOffice(t, site, admin, options) {
  const page = await site.open(t, { viewport: DESK, ...options });
  await signIn(page, admin);
  return page;
}

/** The office's tabs come first. The field has a "Projects" too. */
export const goTo = (page, name) => openTab(page.getByRole("tablist").first(), name);

/** A row of a list, by a part of its text. */
export const listed = (page, name) =>
  page.getByRole("button", { name: new RegExp(`^[^:]*${name}`) });

export async function filterBy(page, label, choice) {
  await page.getByRole("button", { name: `${label}:` }).click();
  await dialog(page, label)
    .getByRole("button", { name: new RegExp(`^${choice}`) })
    .click();
}

/** Presses the button `name`, and gives the file that the browser saves. */
export async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name }).first().click(),
  ]);
  return { name: file.suggestedFilename(), bytes: await buffer(await file.createReadStream()) };
}

/** The named `columns` of each row of a CSV in which no cell needs quotes. */
export function csvCells({ bytes }, columns) {
  const lines = new TextDecoder().decode(bytes).trimEnd().split("\r\n");
  const [head, ...rows] = lines.map((line) => line.split(","));
  return rows.map((cells) => columns.map((column) => cells[head.indexOf(column)]));
}

/** Opens a form with the button `opener`, types `values` by their labels, and presses `sender`. */
export async function sendForm(page, opener, values, sender = "Save") {
  await button(page, opener).click();
  await fillIn(dialog(page), values);
  await button(dialog(page), sender).click();
}

export const invite = (page, name, email) =>
  sendForm(page, "Invite", { Name: name, "E-mail address": email }, "Send invitation");
