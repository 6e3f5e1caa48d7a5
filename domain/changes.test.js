import assert from "node:assert/strict";
import { test } from "node:test";
import {
  attach,
  blankEntry,
  blankMaterial,
  blankReport,
  cleanText,
  detach,
  edit,
  missingForSubmission,
  referenceOf,
  sign,
  submit,
  unsign,
} from "./index.js";

const day = { ...blankEntry("day"), start: "07:00", end: "16:00" };
const pipe = { ...blankMaterial("pipe"), description: "Pipe", quantity: "2.5" };
const draft = { ...blankReport({ date: "2027-03-04", projectId: "p" }), entries: [day] };
const file = (kind, fields) => ({ id: kind, kind, sizeBytes: 100, ...fields });
const signed = (report, signerName = " Eva ") =>
  sign(report, { id: "s", signerName, attachment: file("signature") });

test("a report goes from draft to signed to submitted, and is then read-only", () => {
  assert.equal(signed(draft).status, "signed");
  const submitted = submit(signed(draft), 0);
  assert.equal(submitted.status, "submitted");
  assert.equal(submit(submitted, 5000), submitted);
  assert.throws(() => edit(submitted, {}), { code: "REPORT_SUBMITTED" });
  assert.throws(() => unsign({ ...submitted, status: "reviewed" }), { code: "REPORT_REVIEWED" });
});

test("a signed report changes only after its signature has been removed", () => {
  assert.throws(() => attach(signed(draft), file("photo")), { code: "REPORT_SIGNED" });
  assert.throws(() => detach(signed(draft), "signature"), { code: "REPORT_SIGNED" });
  assert.deepEqual(unsign(signed(draft)), draft);
});

test("Submit names all that is missing", () => {
  assert.throws(() => submit(blankReport({ date: "2027-03-04", type: "assembly" }), 0), {
    details: { missing: ["PROJECT_MISSING", "ENTRY_MISSING", "WORK_MISSING", "SIGNATURE_MISSING"] },
  });
  for (const work of [{ description: "Boiler" }, { materials: [pipe] }]) {
    assert.deepEqual(missingForSubmission({ ...draft, type: "assembly", ...work }), [
      "SIGNATURE_MISSING",
    ]);
  }
});

test("the date of a phone whose clock was reset is named before the server has to refuse it", () => {
  assert.deepEqual(missingForSubmission(signed({ ...draft, date: "1970-01-01" })), [
    "DATE_INVALID",
  ]);
});

test("a signature needs a name and valid rows, and covers only what the customer saw", () => {
  assert.throws(() => signed(draft, " "), { details: { missing: ["SIGNER_MISSING"] } });
  assert.throws(() => signed({ ...draft, entries: [{ ...day, end: null }] }), {
    details: { missing: ["ENTRIES_INVALID"] },
  });
  const { entries, materials } = signed({
    ...draft,
    entries: [day, blankEntry("b")],
    materials: [pipe],
  });
  assert.deepEqual({ entries, materials }, { entries: [day], materials: [] });
});

test("each limit on files is refused under its own name", () => {
  const having = (count, kind) => ({ ...draft, attachments: Array(count).fill(file(kind)) });
  assert.equal(
    attach(having(19, "photo"), file("photo", { sizeBytes: 2e6 })).attachments.length,
    20,
  );
  assert.throws(() => attach(having(20, "photo"), file("photo")), { code: "TOO_MANY_PHOTOS" });
  assert.throws(() => attach(having(5, "voice"), file("voice")), { code: "TOO_MANY_VOICE_NOTES" });
  assert.throws(() => attach(draft, file("voice", { durationSec: 306 })), {
    code: "VOICE_NOTE_TOO_LONG",
  });
  assert.throws(() => attach(draft, file("photo", { sizeBytes: 2e6 + 1 })), {
    code: "FILE_TOO_LARGE",
  });
});

test("the reference is made of date and id", () => {
  assert.equal(referenceOf({ date: "2027-03-04", id: "7f3a2c11-0000" }), "270304-7F3A2C");
});

test("cleaning drops NUL and half an emoji, and keeps whole ones", () => {
  assert.equal(cleanText("a\0b 👍 \ud83d"), "ab 👍 ");
});
