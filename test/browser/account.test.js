import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { button, field, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { startSmtp } from "../support/smtp.js";
import { openTab, signOut } from "./accountActions.js";
import { dialog, fillIn } from "./actions.js";

const smtp = await startSmtp();
const site = siteForTests({ environment: { SMTP_URL: smtp.url } });
after(smtp.close);

const linkIn = ({ text }) => text.match(/http\S+/)[0];

async function choosePassword(page, password) {
  await field(page, "New password").fill(password);
  await page.keyboard.press("Enter");
}

test("Acceptance check 12: Language switch", async (t) => {
  const { worker } = await createFirm(site.server);
  const page = await site.open(t);
  await page.goto("/");
  await button(page, "Language: English").click();
  await button(page, "Deutsch").click();
  await button(page, "Anmelden").click();
  await fillIn(page, { "E-Mail-Adresse": worker.email, Passwort: worker.password });
  await button(page, "Anmelden").click();
  await openTab(page, "Einstellungen");
  await see(page, /Zuletzt übertragen: \d\d\.\d\d\.\d{4}/);
  const lines = async () => (await page.locator("body").innerText()).split("\n");
  const german = await lines();

  page.on("load", () => assert.fail("The app restarted."));
  const stored = page.waitForResponse(
    (answer) => answer.url().endsWith("/me") && answer.request().postDataJSON().language === "fr",
  );
  await button(page, "Sprache: Deutsch").click();
  await button(page, "Français").click();
  await button(page, "Se déconnecter").waitFor();
  await see(page, /\d\d\/\d\d\/\d{4}/);
  const unchanged = (await lines()).filter((line) => /\w/.test(line) && german.includes(line));
  assert.deepEqual(unchanged, [worker.displayName, worker.email, site.server.url]);
  assert.equal((await (await stored).json()).language, "fr");
});

test("a sign-in that takes over 15 s asks to try again, and that works", async (t) => {
  const { admin, worker } = await createFirm(site.server);
  const page = await site.open(t);
  await page.clock.install();
  await page.route("**/auth/login", () => {});
  await page.goto("/app/sign-in");
  await field(page, "E-mail address").fill(` ${worker.email.toUpperCase()}`);
  await page.keyboard.press("Enter");
  await page.keyboard.insertText(worker.password);
  await Promise.all([page.waitForRequest("**/auth/login"), page.keyboard.press("Enter")]);
  await page.clock.fastForward(15_000);
  await see(page, "The server is taking too long to answer. Please try again.");

  await page.unrouteAll();
  await button(page, "Show password").click();
  assert.equal(await field(page, "Password").evaluate((input) => input.type), "text");
  await button(page, "Sign in").click();
  await openTab(page, "Settings");

  await t.test("Welcome says so when the server has ended it", async () => {
    await see(page, "Last sync:");
    await page.context().setOffline(true);
    await admin.must("PATCH", `/users/${worker.id}`, { active: false });
    await page.context().setOffline(false);
    await button(page, "Try demo").waitFor();
    await see(page, "Your sign-in has ended.");
  });
});

test("an invitation works once, and first says who will be signed out", async (t) => {
  const { admin, worker } = await createFirm(site.server);
  const email = "piotr@example.org";
  await admin.must("POST", "/users", { email, displayName: "Piotr Nowak", role: "worker" });
  const link = linkIn(await smtp.mailTo(email));
  const page = await site.open(t);
  await signIn(page, worker);

  await page.goto(link);
  await see(page, `If you go on, ${worker.email} is signed out.`);
  await see(page, "Berger Haustechnik has invited you");
  await choosePassword(page, "too short");
  await see(page.getByRole("alert"), "Use 10 characters or more.");
  await choosePassword(page, randomUUID());
  await openTab(page, "Settings");
  await see(page, email);

  await page.goto(link);
  await see(page, "This link has expired or was already used.");
});

test("a forgotten password is replaced by mail; name and password change in Settings", async (t) => {
  const { email } = (await createFirm(site.server)).worker;
  const [mailed, changed] = [randomUUID(), randomUUID()];
  const page = await site.open(t);
  await page.goto("/app/sign-in");
  await field(page, "E-mail address").fill(email);
  await button(page, "Forgot password").click();
  await button(page, "Send link").click();
  await see(page, "the link is on its way");
  await page.goto(linkIn(await smtp.mailTo(email, 1)));
  await choosePassword(page, mailed);

  await openTab(page, "Settings");
  await button(page, "Change name").click();
  await field(page, "Name").fill("Jan Kowalski");
  await button(page, "Close").click();
  await button(dialog(page, "Discard what you typed?"), "Keep editing").click();
  await button(page, "Save").click();
  await see(page, "Jan Kowalski");

  await button(page, "Change password").click();
  await field(page, "Current password").fill(changed);
  await choosePassword(page, changed);
  await see(page, "This is not your current password.");
  await field(page, "Current password").fill(mailed);
  await button(page, "Save").click();
  await see(page, "Password changed.");
  assert.match(await signOut(page), /Everything is at the office/);
  await signIn(page, { email, password: changed });
});
