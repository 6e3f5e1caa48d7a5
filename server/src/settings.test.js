import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "./settings.js";

const REQUIRED = {
  DATABASE_URL: "postgres://localhost/oranota",
  PUBLIC_URL: "https://Reports.example.org/",
};

test("two settings are enough, and empty ones count as not set", () => {
  assert.deepEqual(readSettings({ ...REQUIRED, PORT: "", SMTP_URL: " " }), {
    databaseUrl: "postgres://localhost/oranota",
    publicUrl: "https://reports.example.org",
    port: 3000,
    host: "127.0.0.1",
    mediaDir: "media",
    smtpUrl: undefined,
    mailFrom: "Oranota <no-reply@reports.example.org>",
    trustProxy: "loopback",
  });
});

test("every wrong setting is named at once, and no value is repeated", () => {
  const wrong = {
    PUBLIC_URL: "https://example.org/oranota",
    PORT: "http",
    SMTP_URL: "secret@mail",
    TRUST_PROXY: "nginx",
  };
  const message = [
    "DATABASE_URL: must be set, like postgres://user:password@localhost/oranota",
    "PUBLIC_URL: must have no path",
    "PORT: must be a number",
    "SMTP_URL: must be an address like smtps://user:password@mail.example.org",
    "TRUST_PROXY: must be true, false, or the addresses of the proxies",
  ].join("\n");
  assert.throws(() => readSettings(wrong), { message });
});

test("without https no proxy is believed unless it is named", () => {
  const plain = { ...REQUIRED, PUBLIC_URL: "http://localhost:3000" };
  assert.equal(readSettings(plain).trustProxy, false);
  assert.deepEqual(readSettings({ ...plain, TRUST_PROXY: "10.0.0.0/8, ::1" }).trustProxy, [
    "10.0.0.0/8",
    "::1",
  ]);
});
