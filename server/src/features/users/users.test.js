import assert from "node:assert/strict";
import { after, test } from "node:test";
import { caller, codeIn, createFirm, newAddress, refusalOf } from "@oranota/test/support/firm.js";
import { startServer } from "@oranota/test/support/server.js";
import { startSmtp } from "@oranota/test/support/smtp.js";

const smtp = await startSmtp();
const server = await startServer({ environment: { SMTP_URL: smtp.url } });
after(() => server.close().then(smtp.close));
const visitor = caller(server.url);

const invite = (admin, fields) =>
  admin.must("POST", "/users", {
    email: newAddress(),
    displayName: "Łucja",
    role: "worker",
    ...fields,
  });
const accept = (text) =>
  visitor("POST", "/auth/accept-invitation", { code: codeIn(text), password: "long enough" });
const change = (admin, { id }, fields) => admin.call("PATCH", `/users/${id}`, fields);

test("an invitation is mailed in the firm's language, and copying it leaves that link valid", async () => {
  const { admin } = await createFirm(server, { name: "Müller & Söhne", language: "de" });
  const { user, invitationUrl } = await invite(admin);
  const mail = await smtp.mailTo(user.email);
  assert.equal(mail.subject, "Müller & Söhne lädt Sie zu Oranota ein");
  assert.ok(mail.text.includes(`\n${invitationUrl}\n`));

  const again = () => admin.call("POST", `/users/${user.id}/invitation`, { mail: false });
  const { body: copy } = await again();
  assert.equal(copy.mailed, false);
  assert.equal((await accept(mail.text)).body.user.invited, false);
  assert.equal(await refusalOf(accept(copy.invitationUrl)), "LINK_INVALID");
  assert.equal(await refusalOf(again()), "INVITATION_USED");
  assert.equal(smtp.mailsTo(user.email).length, 1);
});

test("a mail server that refuses or stalls does not hold up an invitation", async (t) => {
  const { admin } = await createFirm(server);
  t.after(() => (smtp.onMail = () => {}));
  for (const behaviour of [() => 550, () => new Promise(() => {})]) {
    smtp.onMail = behaviour;
    const { invitationUrl, mailed } = await invite(admin);
    assert.equal(mailed, false);
    assert.equal((await accept(invitationUrl)).status, 200);
  }
});

test("an address has one account on a server, and the list is the firm's own, by name", async () => {
  const [{ admin }, other] = await Promise.all([createFirm(server), createFirm(server)]);
  await assert.rejects(
    invite(admin, { email: ` ${other.worker.email.toUpperCase()}` }),
    /EMAIL_TAKEN/,
  );
  await invite(admin, { displayName: "Zofia" });
  await invite(admin);
  const { users } = await admin.must("GET", "/users");
  assert.equal(
    users.map(({ displayName }) => displayName).join(),
    "Anna Berger,Jan Kowal,Łucja,Zofia",
  );
});

test("a new role holds from the next request", async () => {
  const { admin, worker } = await createFirm(server);
  await change(admin, worker, { role: "admin" });
  assert.equal((await change(worker, admin, { role: "worker" })).body.role, "worker");
  assert.equal(await refusalOf(admin.call("GET", "/users")), "ADMIN_ONLY");
});

test("deactivation ends sign-ins and links for good, and the password works again afterwards", async () => {
  const { admin, worker } = await createFirm(server);
  const invitation = await invite(admin);
  const signIn = () =>
    visitor("POST", "/auth/login", { email: worker.email, password: worker.password });
  for (const active of [false, true]) {
    for (const user of [worker, invitation.user]) await change(admin, user, { active });
    const refresh = visitor("POST", "/auth/refresh", { refreshToken: worker.refreshToken });
    assert.equal(await refusalOf(refresh), "SESSION_ENDED");
    assert.equal(await refusalOf(accept(invitation.invitationUrl)), "LINK_INVALID");
    assert.equal((await signIn()).status, active ? 200 : 401);
  }
});

test("the last admin stays, and one who is only invited does not count", async () => {
  const { admin } = await createFirm(server);
  await invite(admin, { role: "admin" });
  for (const fields of [{ role: "worker" }, { active: false }])
    assert.equal(await refusalOf(change(admin, admin, fields)), "LAST_ADMIN");
});

test("of admins who all step down at once, exactly one stays", async () => {
  const { admin, addUser } = await createFirm(server);
  const admins = [admin, ...(await Promise.all([1, 2, 3].map(() => addUser({ role: "admin" }))))];
  for (let round = 0; round < 5; round++) {
    const answers = await Promise.all(admins.map((each) => change(each, each, { role: "worker" })));
    const staying = admins.filter((_, index) => answers[index].body.error?.code === "LAST_ADMIN");
    assert.equal(staying.length, 1);
    for (const each of admins) await change(staying[0], each, { role: "admin" });
  }
});
