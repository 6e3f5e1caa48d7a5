import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  blankEntry,
  checkForm,
  entryProblems,
  formatsFor,
  LANGUAGES,
  inviteUserSchema,
  mailSchema,
  matchesSearch,
  readBreak,
  readQuantity,
  readTime,
  splitAddresses,
  typeInto,
} from "./index.js";

function assertReads(read, expected, ...spellings) {
  for (const typed of spellings) assert.deepEqual(read(typed), expected, typed);
}

test("a time is read as people type it", () => {
  assertReads(
    readTime,
    { value: "07:00" },
    "7",
    "07",
    "7:00",
    "07.00",
    "0700",
    "700",
    " 7h ",
    "7 Uhr",
    "7,00",
  );
  assertReads(
    readTime,
    { value: "16:30" },
    "16:30",
    "1630",
    "16h30",
    "16 h 30",
    "16.30",
    "16 30",
    "１６：３０",
  );
  assertReads(readTime, { value: "00:00" }, "0", "24", "24:00");
  assertReads(readTime, { value: null }, "", "  ");
  assertReads(readTime, { problem: "TIME_AMBIGUOUS" }, "7.5", "7,5", "7:5", "7,50", "7,25");
  assertReads(
    readTime,
    { problem: "TIME_INVALID" },
    "25",
    "24:01",
    "7:60",
    "7:",
    "seven",
    "-7",
    "12345",
  );
});

test("a break is whole minutes", () => {
  assertReads(readBreak, { value: 30 }, "30", "030", "30 min", "0:30");
  assertReads(readBreak, { value: 60 }, "1h", "1:00", "60");
  assertReads(readBreak, { problem: "BREAK_INVALID" }, "0.5", "1,5", "-5", "1441", "1e2");
});

test("a quantity takes comma or point, and asks where that leaves two readings", () => {
  assertReads(readQuantity, { value: "2.5" }, "2,5", "2.5", " 02.50 ");
  assertReads(readQuantity, { value: "0.125" }, "0,125", ".125");
  assertReads(
    readQuantity,
    { value: "1000" },
    "1000",
    "1 000",
    "1\u202f000",
    "1'000",
    "1.000,0",
    "1,000.00",
  );
  assertReads(readQuantity, { problem: "QUANTITY_AMBIGUOUS" }, "1.000", "1,000", "12,345");
  assertReads(
    readQuantity,
    { problem: "QUANTITY_INVALID" },
    "1,2,3",
    "-1",
    "1e3",
    ",",
    "2 m",
    "1 5",
    "1234567890",
  );
});

test("a quantity shown in any language reads back as itself", () => {
  const thousandths = fc.integer({ min: 1, max: 5_000_000 }).map((count) => String(count / 1000));
  fc.assert(
    fc.property(thousandths, fc.constantFrom(...LANGUAGES), (value, language) => {
      assert.deepEqual(readQuantity(formatsFor(language).quantity(value)), { value });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("text that cannot be read stays on its row until it is corrected", () => {
  const entry = { ...blankEntry("a"), start: "07:00", end: "16:00" };
  const mistyped = typeInto(entry, "breakMinutes", "0,5");
  assert.equal(mistyped.typed.breakMinutes, "0,5");
  assert.deepEqual(entryProblems(mistyped), [{ field: "breakMinutes", code: "BREAK_INVALID" }]);
  assert.deepEqual(entryProblems(typeInto(mistyped, "breakMinutes", "30")), []);
});

test("addresses are split by comma, semicolon, space or line, whatever their case", () => {
  const read = (text) => checkForm(mailSchema, { recipients: splitAddresses(text) });
  for (const text of [
    "anna@example.org,ben@example.org",
    " Anna@Example.org ; BEN@example.org; ",
    "anna@example.org ben@example.org anna@example.org",
    "anna@example.org\r\nmailto:ben@example.org\n",
    '"Meier, Anna" <anna@example.org>; Ben Öz <ben@example.org>',
    "Meier, Anna <anna@example.org>; Öz, Ben <ben@example.org>",
    "anna@example.org, Ben <ben@example.org>",
  ]) {
    assert.deepEqual(read(text).value?.recipients, ["anna@example.org", "ben@example.org"], text);
  }
  assert.equal(read("anna@example.org ben@example").problems.recipients.typed, "ben@example");
  assert.equal(
    read("anna.example.org, Ben <ben@example.org>").problems.recipients.typed,
    "anna.example.org",
  );
  const eleven = Array.from({ length: 11 }, (_, index) => `a${index}@example.org`).join();
  assert.equal(read(eleven).problems.recipients.code, "TOO_MANY_RECIPIENTS");
});

test("a pasted name and address are the same as typed ones", () => {
  const read = (email) =>
    checkForm(inviteUserSchema, { displayName: " Anna \t Öz\n", email, role: "worker" });
  for (const email of [
    " Anna@Example.org;",
    "Öz, Anna <anna@example.org>",
    "mailto:anna@example.org",
    "\u202aanna@example.org\u200b",
  ])
    assert.deepEqual(read(email).value, {
      displayName: "Anna Öz",
      email: "anna@example.org",
      role: "worker",
    });
  for (const email of ["anna@example,org", "anna@example.org ben@example.org", ";"])
    assert.equal(read(email).problems.email.typed, email);
});

test("a search ignores case, accents and the order of words", () => {
  assert(matchesSearch("lodz", ["Hala Łódź"]));
  assert(matchesSearch(" STRASSE muller ", ["Müller", null, "Hauptstraße 4"]));
  assert(matchesSearch("Straße", ["HAUPTSTRASSE"]));
  assert(matchesSearch("l'ecole", ["L’École"]));
  assert(!matchesSearch("null", ["Müller", null]));
});
