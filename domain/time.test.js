import assert from "node:assert/strict";
import { test } from "node:test";
import {
  blankEntry,
  calendarDate,
  entryMinutes,
  entryProblems,
  formatsFor,
  overlappingEntryIds,
  periodOf,
  settleEntry,
  totalMinutes,
  weekOf,
} from "./index.js";

process.env.TZ = "Europe/Berlin";

const entry = (start, end, fields) => ({ ...blankEntry(start), start, end, ...fields });
const night = (start, end) => entry(start, end, { crossesMidnight: true });
const codesOf = (row) => entryProblems(row).map(({ code }) => code);

test("an entry is end minus start minus break, and the total their sum", () => {
  assert.equal(entryMinutes(entry("07:00", "16:00", { breakMinutes: 30 })), 510);
  assert.equal(
    totalMinutes([entry("07:00", "07:20"), entry("08:00", "08:21"), entry("09:00", null)]),
    41,
  );
  assert.equal(formatsFor("en").duration(510), "8 h 30 min");
});

test("an end before the start crosses midnight only once that is confirmed", () => {
  assert.deepEqual(codesOf(entry("22:30", "01:15")), ["END_BEFORE_START"]);
  assert.equal(entryMinutes(night("22:30", "01:15")), 165);
  assert.equal(settleEntry("2027-03-04", night("07:00", "16:00")).crossesMidnight, false);
});

test("an entry is more than nothing and at most 16 hours net", () => {
  assert.equal(entryMinutes(entry("05:00", "22:00", { breakMinutes: 60 })), 960);
  assert.deepEqual(codesOf(entry("05:00", "22:00", { breakMinutes: 59 })), ["ENTRY_TOO_LONG"]);
  assert.deepEqual(codesOf(entry("07:00", "08:00", { breakMinutes: 60 })), ["BREAK_TOO_LONG"]);
  assert.deepEqual(codesOf(night("07:00", "07:00")), ["END_EQUALS_START"]);
});

test("the nights when the clocks change count the time that really passed", () => {
  const hoursOn = (date) => entryMinutes(settleEntry(date, night("22:00", "06:00"))) / 60;
  assert.deepEqual(["2027-03-27", "2026-10-24", "2027-03-28"].map(hoursOn), [7, 9, 8]);
  assert.match(formatsFor("en").clockChange({ clockShiftMinutes: -60 }), /forward.*60 min less/);
});

test("entries overlap if they share a minute", () => {
  const entries = [
    entry("07:00", "12:00"),
    entry("12:00", "23:00"),
    night("22:00", "02:00"),
    entry("01:00", null),
  ];
  assert.deepEqual(overlappingEntryIds(entries), ["12:00", "22:00"]);
});

test("a work date is the device's own, and shows the same in every zone", (t) => {
  assert.equal(calendarDate(Date.parse("2027-03-01T00:30+01:00")), "2027-03-01");
  process.env.TZ = "America/New_York";
  t.after(() => (process.env.TZ = "Europe/Berlin"));
  assert.equal(formatsFor("en").date("2027-03-01"), "01/03/2027");
  assert.equal(formatsFor("de").wallClock("2027-03-01T00:30:00+01:00"), "01.03.2027 00:30");
});

test("weeks are ISO weeks with their own year", () => {
  assert.deepEqual(["2027-01-03", "2027-03-04", "2024-12-30"].map(weekOf), [
    "2026-W53",
    "2027-W09",
    "2025-W01",
  ]);
  assert.deepEqual(periodOf("2027-01-03", "week"), { from: "2026-12-28", to: "2027-01-03" });
  assert.deepEqual(periodOf("2027-03-31", "month", 1), { from: "2027-02-01", to: "2027-02-28" });
});
