import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@oranota/domain";
import { button, field, see, signIn, siteForTests } from "../support/browser.js";
import { createFirm } from "../support/firm.js";
import { openTab, signInFromWelcome } from "./accountActions.js";
import { dialog, goBack, newReport } from "./actions.js";
import { microphoneArgs, note, openRecorder, speakUntil, WITH_MICROPHONE } from "./voiceActions.js";

const site = siteForTests({
  args: [
    "--host-resolver-rules=MAP oranota.test 127.0.0.1",
    "--no-proxy-server",
    ...microphoneArgs(),
  ],
});

test("Welcome shows within 1.3 MB, never in another language, and with a quiet console", async (t) => {
  const page = await site.open(t, { locale: "pl-PL", serviceWorkers: "allow" });
  const messages = [];
  page.on("console", (message) => messages.push(message.text()));
  await page.addInitScript(() => {
    const { document, MutationObserver } = globalThis;
    document.addEventListener("securitypolicyviolation", (event) => console.log(event.blockedURI));
    const watcher = new MutationObserver(() => {
      if (document.body?.innerText.includes("Sign in")) console.log("English showed");
    });
    watcher.observe(document, { childList: true, characterData: true, subtree: true });
  });

  await page.goto("/");
  await button(page, "Zaloguj się").waitFor();
  const bytes = await page.evaluate(async () => {
    await globalThis.document.fonts.load("16px ionicons");
    return performance.getEntries().reduce((sum, { transferSize = 0 }) => sum + transferSize, 0);
  });
  assert(bytes > 500_000 && bytes <= 1_300_000, `${bytes} bytes`);
  assert.equal(await page.locator("html").getAttribute("lang"), "pl");

  await page.getByRole("button", { name: "Język" }).click();
  await page.getByText("Deutsch").click();
  await button(page, "Demo ausprobieren").click();
  await page.getByRole("tab").first().waitFor();
  assert.equal(await page.locator("html").getAttribute("lang"), "de");
  assert.deepEqual(messages, []);

  const second = await page.context().newPage();
  await second.goto("/");
  await button(second, "Hier verwenden").waitFor();
});

test("a second tab takes over with the first one's typing and recording, but not from a form", async (t) => {
  const { worker, admin } = await createFirm(site.server);
  const first = await site.open(t, WITH_MICROPHONE);
  await signIn(first, worker);
  const id = await newReport(first);
  const second = await first.context().newPage();
  await second.goto(`/app/reports/${id}`);
  await button(second, "Use here").waitFor();

  await field(first, "Work done").pressSequentially("Changed the pump");
  await openRecorder(first);
  await speakUntil(first, 2);
  await button(second, "Use here").click();
  assert.equal(await field(second, "Work done").inputValue(), "Changed the pump");
  await note(second).waitFor();
  await button(first, "Use here").waitFor();
  assert.equal(first.url(), second.url());

  await second.goto("/app/projects/new");
  await field(second, "Project name").fill("Sports hall");
  const newcomer = { email: `new-${worker.email}`, displayName: "Mia Neu", role: "worker" };
  await first.goto((await admin.must("POST", "/users", newcomer)).invitationUrl);
  await button(first, "Use here").click();
  await see(first, "The other tab has input that is not saved yet");
  await field(second, "Project name").clear();
  await button(first, "Use here").click();
  await field(first, "New password").fill(worker.password);
  await button(first, "Save and sign in").click();
  await openTab(first, "Settings");
  await see(first, "Mia Neu");

  // The second tab has not seen the account change, and nobody is left to give way.
  await first.close();
  await button(second, "Use here").click();
  await goBack(second);
  await openTab(second, "Settings");
  await see(second, "Mia Neu");
});

test("five accounts keep unsent work in one browser, which is asked to let it last", async (t) => {
  const { addUser } = await createFirm(site.server);
  const people = await Promise.all(
    Array.from({ length: LIMITS.workspacesPerDevice }, () => addUser()),
  );
  const page = await site.open(t);
  await page.addInitScript(() => {
    navigator.storage.persist = async () => !(globalThis.wasAsked = true);
  });
  await page.goto("/");

  async function leave(label) {
    await openTab(page, "Settings");
    await button(page, label).click();
    await button(dialog(page), label).click();
  }

  // A report with no project stays on the device.
  async function writeAndSignOut(text) {
    await newReport(page, { project: null });
    await field(page, "Work done").fill(text);
    await goBack(page);
    await leave("Sign out");
  }

  // The demo must give its place back, although it leaves no journal to remove.
  await button(page, "Try demo").click();
  await leave("Leave demo");
  for (const person of people) {
    await signInFromWelcome(page, person);
    await writeAndSignOut(person.email);
  }
  await button(page, "Try demo").click();
  await see(page, "Five accounts already keep work on this device");
  assert(await page.evaluate(() => globalThis.wasAsked));

  await page.reload();
  await signInFromWelcome(page, people[0]);
  await page.getByText("No project").click();
  assert.equal(await field(page, "Work done").inputValue(), people[0].email);
  await goBack(page);
  await writeAndSignOut("There is still room to write");
});

test("a plain http address says why the app cannot work there", async (t) => {
  const page = await site.open(t, { serviceWorkers: "allow" });
  await page.goto(site.server.url.replace("127.0.0.1", "oranota.test"));
  await see(page, "This address is not secure");
});
