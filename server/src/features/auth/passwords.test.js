import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS } from "@oranota/domain";
import { caller, codeIn, createFirm, newAddress, refusalOf } from "@oranota/test/support/firm.js";
import { startServer } from "@oranota/test/support/server.js";
import { startSmtp } from "@oranota/test/support/smtp.js";
import { mailResetLink } from "./links.js";

const MINUTE_MS = 60_000;
let time = Date.now();
const smtp = await startSmtp();
const server = await startServer({
  environment: { SMTP_URL: smtp.url },
  clock: { now: () => new Date(time) },
});
after(() => server.close().then(smtp.close));

const post = (route, body) => caller(server.url)("POST", `/auth/${route}`, body);
const refresh = ({ refreshToken }) => post("refresh", { refreshToken });

async function newInvitation() {
  const { admin } = await createFirm(server);
  const email = newAddress();
  const { invitationUrl } = await admin.must("POST", "/users", {
    email,
    displayName: "Eva",
    role: "worker",
  });
  return { email, code: codeIn(invitationUrl) };
}

test("opening an invitation uses nothing up, and it lasts 7 days", async () => {
  const { email, code } = await newInvitation();
  const expected = { email, displayName: "Eva", orgName: "Berger Haustechnik", invited: true };
  assert.deepEqual((await post("invitation", { code })).body, expected);
  assert.equal(
    await refusalOf(post("accept-invitation", { code, password: "too short" })),
    "INVALID_INPUT",
  );
  time += 7 * DAY_MS - 1;
  assert.deepEqual((await post("invitation", { code })).body, expected);
  time += 1;
  assert.equal(
    await refusalOf(post("accept-invitation", { code, password: "long enough" })),
    "LINK_INVALID",
  );
});

test("a link that is used several times at once sets one password", async () => {
  const { email, code } = await newInvitation();
  const passwords = ["first password", "second password", "third password"];
  const statuses = async (route, body) =>
    (await Promise.all(passwords.map((password) => post(route, { ...body, password })))).map(
      ({ status }) => status === 200,
    );
  const accepted = await statuses("accept-invitation", { code });
  assert.equal(accepted.filter(Boolean).length, 1);
  assert.deepEqual(await statuses("login", { email }), accepted);
});

test("Forgot password mails a link in the user's language, which ends the old sign-ins", async () => {
  const { worker } = await createFirm(server);
  const { email } = worker;
  await worker.must("PATCH", "/me", { language: "pl" });
  async function askForLink(index) {
    await post("forgot-password", { email });
    const { subject, text } = await smtp.mailTo(email, index);
    assert.equal(subject, "Nowe hasło do aplikacji Oranota");
    return { code: codeIn(text), password: "zażółć gęślą" };
  }

  const late = await askForLink(1);
  time += 60 * MINUTE_MS;
  assert.equal(await refusalOf(post("accept-invitation", late)), "LINK_INVALID");
  const link = await askForLink(2);
  assert.equal((await refresh(worker)).status, 200);

  await post("accept-invitation", link);
  assert.equal(await refusalOf(refresh(worker)), "SESSION_ENDED");
  assert.equal((await post("login", { email, password: worker.password })).status, 401);
  assert.equal(
    (await post("login", { email, password: link.password.normalize("NFD") })).status,
    200,
  );
});

test("a mailbox gets three links an hour, and none without an active account", async () => {
  const { admin, worker } = await createFirm(server);
  await admin.must("PATCH", `/users/${worker.id}`, { active: false });
  const sentTo = [];
  const services = {
    ...server,
    publicUrl: server.url,
    mailer: { send: ({ to }) => sentTo.push(...to) },
  };
  const asking = [worker.email, newAddress(), ...Array(5).fill(admin.email)];
  await Promise.all(asking.map((email) => mailResetLink(services, email)));
  assert.deepEqual(sentTo, Array(3).fill(admin.email));
});

test("changing the password takes the old one, and ends every sign-in but this", async () => {
  const { worker } = await createFirm(server);
  const { body: tablet } = await post("login", { email: worker.email, password: worker.password });
  const password = "a new password";
  const change = (currentPassword) =>
    worker.call("POST", "/me/password", { currentPassword, password });
  assert.equal(await refusalOf(change("a guess")), "WRONG_PASSWORD");

  await change(worker.password);
  assert.equal(
    await refusalOf(caller(server.url, tablet.accessToken)("GET", "/reports")),
    "NOT_SIGNED_IN",
  );
  assert.equal(await refusalOf(refresh(tablet)), "SESSION_ENDED");
  assert.equal((await refresh(worker)).status, 200);
  assert.equal((await post("login", { email: worker.email, password })).status, 200);
});

test("access lasts 15 minutes, and a sign-in 90 idle days", async () => {
  const { worker } = await createFirm(server);
  time += 15 * MINUTE_MS;
  assert.equal(await refusalOf(worker.call("GET", "/reports")), "NOT_SIGNED_IN");
  for (const [idleDays, status] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    time += idleDays * DAY_MS;
    assert.equal((await refresh(worker)).status, status);
  }
});
