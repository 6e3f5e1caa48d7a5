import assert from "node:assert/strict";
import { caller, refusalOf } from "../support/firm.js";
import { startBackends } from "./backends.js";

const contract = await startBackends();

contract(
  "sign-in takes the address as people type it, and gives tokens that work",
  async ({ url, worker }) => {
    const typed = { email: ` ${worker.email.toUpperCase()} `, password: worker.password };
    const { body } = await caller(url)("POST", "/auth/login", typed);
    assert.deepEqual(body.user, {
      id: worker.id,
      orgId: worker.orgId,
      email: worker.email,
      displayName: "Jan Kowal",
      role: "worker",
      language: null,
      active: true,
      invited: false,
      orgName: "Berger Haustechnik",
      orgLanguage: "en",
    });
    assert.equal((await caller(url, body.accessToken)("GET", "/reports")).status, 200);
  },
);

contract(
  "a wrong password, an unknown address and a made-up token are refused",
  async ({ url, worker }) => {
    const post = (route, body) => refusalOf(caller(url)("POST", `/auth/${route}`, body));
    assert.equal(
      await post("login", { email: worker.email, password: "wrong" }),
      "WRONG_CREDENTIALS",
    );
    assert.equal(
      await post("login", { email: "a@example.org", password: worker.password }),
      "WRONG_CREDENTIALS",
    );
    assert.equal(await post("login", {}), "INVALID_INPUT");
    assert.equal(await post("refresh", { refreshToken: "made-up" }), "SESSION_ENDED");
    assert.equal(await refusalOf(caller(url, "made-up")("GET", "/reports")), "NOT_SIGNED_IN");
  },
);

contract(
  "a refresh keeps its token and brings the user's changes, until sign-out",
  async ({ url, worker }) => {
    const post = (route) =>
      caller(url)("POST", `/auth/${route}`, { refreshToken: worker.refreshToken });
    await worker.must("PATCH", "/me", { language: "pl", role: "admin" });
    const { body } = await post("refresh");
    assert.deepEqual(
      [body.refreshToken, body.user.language, body.user.role],
      [worker.refreshToken, "pl", "worker"],
    );

    assert.equal((await post("logout")).status, 200);
    assert.equal((await post("logout")).status, 200);
    assert.equal(await refusalOf(post("refresh")), "SESSION_ENDED");
    assert.equal(
      await refusalOf(caller(url, body.accessToken)("GET", "/reports")),
      "NOT_SIGNED_IN",
    );
  },
);

contract(
  "a browser's refresh token travels in a cookie and in no body",
  async ({ url, worker }) => {
    const post = (route, body, headers) =>
      caller(url)("POST", `/auth/${route}`, { ...body, useCookie: true }, headers);
    const opened = await post("login", { email: worker.email, password: worker.password });
    const setCookie = opened.headers.get("set-cookie");
    assert.match(setCookie, /HttpOnly; SameSite=Strict/);

    const renewed = await post("refresh", {}, { cookie: setCookie.split(";")[0] });
    for (const { body } of [opened, renewed])
      assert.deepEqual(Object.keys(body), ["accessToken", "user"]);
    assert.equal(await refusalOf(post("refresh")), "SESSION_ENDED");
  },
);
