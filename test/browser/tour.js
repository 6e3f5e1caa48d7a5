// A walk through every screen and the main sheets, on a phone's page in English. At each stop,
// `visit(name, target, text)` is to tap `target` and wait for `text`, which shows once all is loaded.
import { randomUUID } from "node:crypto";
import { addDays, calendarDate } from "@oranota/domain";
import { button } from "../support/browser.js";
import {
  changeId,
  documentForm,
  sampleFile,
  sendDraft,
  submitReport,
  submittedBody,
  USUAL_DAY,
} from "../support/samples.js";
import { dialog, fillIn, goBack } from "./actions.js";
import { listed } from "./officeActions.js";

const tab = (page, name) => page.getByRole("tab", { name }).first();
const chooser = (page, label) => page.getByRole("button", { name: `${label}:` });

/** Gives a firm what the tours need. `fields` go into both its submitted report and its `draft`. */
export async function furnish({ admin, worker, project }, fields) {
  const path = `/projects/${project.id}`;
  await admin.must("PUT", `${path}/contacts/${randomUUID()}`, {
    name: "Ole Brandt",
    role: "Caretaker",
    phone: "+49 561 1234",
    email: "ole@example.org",
  });
  await admin.must("POST", `${path}/documents`, documentForm());
  const date = calendarDate(Date.now());
  const files = ["photo", "photo", "voice"].map((kind) => sampleFile(kind));
  const day = { ...USUAL_DAY, date, files, ...fields };
  await submitReport(worker, project.id, day);
  return { draft: await sendDraft(worker, project.id, { ...day, date: addDays(date, -1) }) };
}

/** Like `visit`, but `peek` closes the sheet again, and `detour` goes back from the screen. */
function returning(page, visit) {
  return {
    async peek(...stop) {
      await visit(...stop, { isSheet: true });
      await button(dialog(page), /^(Close|Cancel)$/)
        .first()
        .click();
      await dialog(page).waitFor({ state: "detached" });
    },
    detour: (...stop) => visit(...stop).then(() => goBack(page)),
  };
}

/** Starts on Welcome. */
export async function tourAsVisitor(page, visit) {
  await returning(page, visit).peek("Language", chooser(page, "Language"), "Polski");
  await visit("Sign in", button(page, "Sign in"), "Forgot password");
  await visit("Forgot password", button(page, "Forgot password"), "Send link");
}

/** Starts and ends on Reports. */
export async function tourAsFitter(page, visit) {
  const { peek, detour } = returning(page, visit);
  await visit("Submitted report", listed(page, "Heating plant.*Submitted").first(), "Eva Linden");
  await peek("Photo", button(page, "Photo 1"), "Photo 1");
  await detour("Send by e-mail", button(page, "Send by e-mail"), "ole@example.org");
  await goBack(page);

  await detour("New report", button(page, "New report"), "Entry 1");
  await visit("Draft", listed(page, "Heating plant.*Draft").first(), "Entry 2");
  await peek("Project picker", chooser(page, "Project"), "Heating plant");
  await peek("Attachments", button(page, "Attach photo"), "Take photo");
  await peek("Delete question", button(page, "Delete report"), "Delete this report?");
  await detour("Signature", button(page, "Sign"), "Your name");
  await goBack(page);

  await visit("Projects", tab(page, "Projects"), "Linden School");
  await detour("Project", listed(page, "Linden School").first(), "Floor plan");
  await detour("New project", button(page, "New project here"), "Project name");

  await visit("Settings", tab(page, "Settings"), "Everything is at the office");
  await peek("Change name", button(page, "Change name"), "keep the old name");
  await detour("Change password", button(page, "Change password"), "Current password");
  await visit("Reports", tab(page, "Reports"), "Heating plant");
}

/** Starts on Reports, and edits the draft while another device submits it. */
export async function tourOfConflict(page, visit, { worker, draft }) {
  await page.context().setOffline(true);
  await listed(page, "Heating plant.*Draft").first().click();
  await fillIn(page, { "Work done": "From the cellar" });
  await goBack(page);
  const rival = submittedBody(draft.projectId, { history: [...draft.history, changeId()] });
  await worker.must("PUT", `/reports/${draft.id}`, rival);
  await page.context().setOffline(false);
  await visit("Transfer", button(page, "Failed"), "Compare versions");
  await visit("Conflict", button(page, "Compare versions"), "Keep mine as a new draft");
}

/** Starts on the inbox. */
export async function tourAsOffice(page, visit) {
  const { peek, detour } = returning(page, visit);
  await detour("Inbox report", listed(page, "Heating plant").first(), "Eva Linden");
  await peek("Period", chooser(page, "Period"), "Last month");
  await peek("Project filter", chooser(page, "Project"), "Heating plant");
  await peek("Export", button(page, "Export"), "Timesheet");
  await visit("Statistics", tab(page, "Statistics"), "Hours per project");

  await visit("Office projects", tab(page, "Projects"), "Linden School");
  await visit("Office project", listed(page, "Linden School").first(), "Assign users");
  await peek("Edit project", button(page, "Edit"), "Save");
  await peek("Assign users", button(page, "Assign users"), "Anna Berger");
  await peek("Add contact", button(page, "Add contact"), "Phone");
  await goBack(page);

  await visit("Users", tab(page, "Users"), "Administrator");
  await peek("Invite", button(page, "Invite"), "Send invitation");
  await peek("User", listed(page, "Fitter").first(), "Deactivate");
  await visit("Inbox", tab(page, "Inbox"), "Heating plant");
}
