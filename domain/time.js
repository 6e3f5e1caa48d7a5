import { LIMITS } from "./limits.js";
import { typingProblem } from "./typing.js";

const DAY_MINUTES = 24 * 60;

const minuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const endsBeforeStart = ({ start, end }) => Boolean(start && end) && end < start;

/** Start and end in minutes from the work date's midnight, or null while they make no stretch. */
function stretchOf(entry) {
  if (!entry.start || !entry.end || entry.start === entry.end) return null;
  const overnight = endsBeforeStart(entry);
  if (overnight && !entry.crossesMidnight) return null;
  return {
    from: minuteOfDay(entry.start),
    to: minuteOfDay(entry.end) + (overnight ? DAY_MINUTES : 0),
  };
}

function netMinutes(entry) {
  const { from, to } = stretchOf(entry);
  return to - from + entry.clockShiftMinutes - (entry.breakMinutes ?? 0);
}

/** What is wrong with an entry, as [{ field, code }]. */
export function entryProblems(entry) {
  const unread = ["start", "end", "breakMinutes"].flatMap((field) => {
    const missing = field !== "breakMinutes" && !entry[field];
    const code = typingProblem(entry, field) ?? (missing && "REQUIRED");
    return code ? [{ field, code }] : [];
  });
  if (unread.length > 0) return unread;
  if (entry.start === entry.end) return [{ field: "end", code: "END_EQUALS_START" }];
  if (!stretchOf(entry)) return [{ field: "end", code: "END_BEFORE_START" }];
  const minutes = netMinutes(entry);
  if (minutes > LIMITS.entryMinutes) return [{ field: "end", code: "ENTRY_TOO_LONG" }];
  if (minutes > 0) return [];
  return entry.breakMinutes
    ? [{ field: "breakMinutes", code: "BREAK_TOO_LONG" }]
    : [{ field: "end", code: "END_EQUALS_START" }];
}

/** The minutes worked. An entry with a problem counts for none. */
export const entryMinutes = (entry) => (entryProblems(entry).length > 0 ? 0 : netMinutes(entry));

export const totalMinutes = (entries) =>
  entries.reduce((sum, entry) => sum + entryMinutes(entry), 0);

/** The ids of the entries that share some time with another. */
export function overlappingEntryIds(entries) {
  const stretches = entries.map((entry) => ({ id: entry.id, ...stretchOf(entry) }));
  return stretches
    .filter((a) => stretches.some((b) => a !== b && a.from < b.to && b.from < a.to))
    .map(({ id }) => id);
}

/** What a change of the clocks, in this device's zone, adds to an entry that starts on `date`. */
function clockShift(date, entry) {
  const stretch = stretchOf(entry);
  if (!date || !stretch) return 0;
  const [year, month, day] = date.split("-").map(Number);
  const instant = (minutes) => new Date(year, month - 1, day, 0, minutes).getTime();
  return (instant(stretch.to) - instant(stretch.from)) / 60_000 - (stretch.to - stretch.from);
}

/** Brings an entry's midnight flag and clock shift in line with its times and the work date. */
export function settleEntry(date, entry) {
  const settled = { ...entry, crossesMidnight: entry.crossesMidnight && endsBeforeStart(entry) };
  return { ...settled, clockShiftMinutes: clockShift(date, settled) };
}
