import assert from "node:assert/strict";
import { test } from "node:test";
import { checkForm } from "./fields.js";
import { pastedLinkSchema, serverField } from "./serverAddress.js";

test("every spelling of a server gives one address", () => {
  for (const typed of [
    "reports.example.org",
    " Reports.Example.ORG ",
    "reports.example.org./",
    "reports.example.org:443",
    "HTTPS://reports.example.org/",
    "https:/reports.example.org",
    "http://reports.example.org",
    "https://reports.example.org/app/invite?code=abc#top",
  ])
    assert.equal(serverField.parse(typed), "https://reports.example.org", typed);
});

test("a port stays, and plain http only in the local network", () => {
  assert.equal(serverField.parse("example.org:8443"), "https://example.org:8443");
  assert.equal(serverField.parse("http://192.168.1.20:3000/"), "http://192.168.1.20:3000");
  assert.equal(serverField.parse("http://localhost:3000"), "http://localhost:3000");
  assert.equal(serverField.parse("http://10.example.org"), "https://10.example.org");
  assert.equal(serverField.parse("http://101.2.3.4"), "https://101.2.3.4");
});

test("what is no server address is refused", () => {
  for (const typed of [
    "jan@example.org",
    "ftp://example.org",
    "https//example.org",
    "my firm",
    "/",
  ])
    assert.equal(serverField.safeParse(typed).error?.issues[0].message, "SERVER_INVALID", typed);
});

test("a pasted link gives its server and code, also when a mail program broke it", () => {
  const read = (link) => checkForm(pastedLinkSchema, { link });
  assert.deepEqual(read(" <https://Example.org/app/invite?code=aB-c\n_D9>\n").value, {
    server: "https://example.org",
    code: "aB-c_D9",
  });
  assert.equal(read("https://example.org/app/invite").problems.link.code, "LINK_UNREADABLE");
  assert.equal(read("jan@example.org").problems.link.code, "LINK_UNREADABLE");
  assert.equal(read(" ").problems.link.code, "REQUIRED");
});
