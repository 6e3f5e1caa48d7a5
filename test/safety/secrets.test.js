import assert from "node:assert/strict";
import { test } from "node:test";
import { caller, codeIn, createFirm, newAddress } from "../support/firm.js";
import { startServer } from "../support/server.js";
import { startSmtp } from "../support/smtp.js";
import { until } from "../support/until.js";

test("no token, code or password gets into the log or the database", async (t) => {
  let log = "";
  const smtp = await startSmtp();
  const server = await startServer({
    environment: { SMTP_URL: smtp.url },
    logger: { level: "debug", stream: { write: (line) => (log += line) } },
  });
  t.after(() => server.close().then(smtp.close));
  const visitor = caller(server.url);
  const { admin, worker } = await createFirm(server);
  const { email, password, refreshToken, accessToken } = worker;

  const codes = [];
  smtp.onMail = ({ text }) => codes.push(codeIn(text)) && 550;
  await admin.must("POST", "/users", { email: newAddress(), displayName: "Eva", role: "worker" });
  await visitor("POST", "/auth/forgot-password", { email });
  await until(() => log.match(/could not be mailed/g)?.length === 2);
  for (const code of codes) {
    await visitor("GET", `/app/invite?code=${code}`);
    await visitor("GET", `/app/invite%3Fcode=${code}`);
    await visitor("GET", `/app/%E0?code=${code}`);
  }
  await visitor("POST", "/auth/login", { email: password, password: email });
  const { headers } = await visitor("POST", "/auth/login", { email, password, useCookie: true });
  const [cookie, cookieToken] = /^\w+=([^;]+)/.exec(headers.get("set-cookie"));
  await visitor("POST", "/auth/refresh", { useCookie: true }, { cookie });
  await server.pool.query("ALTER TABLE sessions ADD CHECK (false) NOT VALID");
  assert.equal((await visitor("POST", "/auth/refresh", { refreshToken })).status, 500);
  assert.equal((await visitor("POST", "/auth/login", { email, password })).status, 500);

  const { rows } = await server.pool.query(
    "SELECT schema_to_xml('public', true, false, '') AS dump",
  );
  const kept = log + rows[0].dump;
  for (const expected of ["/app/invite", "check constraint", email])
    assert.ok(kept.includes(expected), expected);
  for (const secret of [password, refreshToken, accessToken, cookieToken, ...codes])
    assert.ok(
      !kept.includes(secret),
      kept.split("\n").find((line) => line.includes(secret)),
    );
});
