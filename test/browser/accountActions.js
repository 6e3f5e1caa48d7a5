// What a fitter does around reports, on a page in English.
import { button, field } from "../support/browser.js";
import { dialog } from "./actions.js";

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

/** Signs in with no new load of the page. */
export async function signInFromWelcome(page, { email, password }) {
  await button(page, "Sign in").click();
  await field(page, "E-mail address").fill(email);
  await field(page, "Password").fill(password);
  await page.keyboard.press("Enter");
}

/** Signs out, and gives the text of the question that came first. */
export async function signOut(page) {
  const question = dialog(page, "Sign out?");
  await openTab(page, "Settings");
  await button(page, "Sign out").click();
  const text = await question.innerText();
  await button(question, "Sign out").click();
  await button(page, "Try demo").waitFor();
  return text;
}

/** Creates a project from the open draft's picker. */
export async function createProjectForDraft(page, name) {
  await page.getByRole("button", { name: "Project:" }).click();
  await button(dialog(page, "Project"), "New project here").click();
  await field(page, "Project name").fill(name);
  await button(page, "Save").click();
  await button(page, `Project: ${name}`).waitFor();
}
