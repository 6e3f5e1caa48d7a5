// Reads what people type. Each reader answers { value }, null for an empty field, or { problem }.
import { LIMITS } from "./limits.js";
import { cleanText } from "./text.js";

const reader = (read) => (typed) => {
  const text = typed.normalize("NFKC").trim().toLowerCase();
  return text === "" ? { value: null } : read(text);
};

const twoDigits = (number) => String(number).padStart(2, "0");

export const readTime = reader((typed) => {
  const text = typed.replace(/\s*(uhr|h)$/, "");
  // 7.5 may be half past seven, 07:05 or 07:50, and 7,50 is how decimal hours are written.
  if (/^\d{1,2}([.,:][1-9]|,(25|50|75))$/.test(text)) return { problem: "TIME_AMBIGUOUS" };
  const match = /^(\d{1,2})\s*[:.,h ]\s*(\d\d|0)$/.exec(text) ?? /^(\d\d?)(\d\d)?$/.exec(text);
  if (!match) return { problem: "TIME_INVALID" };
  const hours = Number(match[1]);
  const minutes = Number(match[2] ?? 0);
  if (minutes > 59 || hours * 60 + minutes > 24 * 60) return { problem: "TIME_INVALID" };
  return { value: `${twoDigits(hours % 24)}:${twoDigits(minutes)}` };
});

export const readBreak = reader((text) => {
  const match =
    /^(\d{1,2})\s*[:h]\s*([0-5]\d)?$/.exec(text) ?? /^()(\d+)\s*(?:m|min\.?|')?$/.exec(text);
  const minutes = match && Number(match[1]) * 60 + Number(match[2] ?? 0);
  return match && minutes <= LIMITS.breakMinutes
    ? { value: minutes }
    : { problem: "BREAK_INVALID" };
});

const NUMBER_SPELLINGS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
];

/** A quantity as it is stored and sent: decimal text, so that nothing is rounded. */
export const QUANTITY = /^\d{1,9}(\.\d{1,6})?$/;

/** Matches a number whose one separator may mark thousands as well as decimals, like 1.000. */
export const TWO_WAY_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

export const readQuantity = reader((text) => {
  if (TWO_WAY_NUMBER.test(text)) return { problem: "QUANTITY_AMBIGUOUS" };
  const match = NUMBER_SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { problem: "QUANTITY_INVALID" };
  const whole = match[1].replace(/\D/g, "").replace(/^0+/, "") || "0";
  const decimals = (match[2] ?? "").replace(/0+$/, "");
  const value = decimals ? `${whole}.${decimals}` : whole;
  return QUANTITY.test(value) ? { value } : { problem: "QUANTITY_INVALID" };
});

const READERS = { start: readTime, end: readTime, breakMinutes: readBreak, quantity: readQuantity };

/**
 * Puts typed text into a time, break or quantity of a row. Text that cannot be read leaves the field
 * null and stays under `typed`, on the device only, so that it is still there after a restart.
 */
export function typeInto(row, field, text) {
  const { value = null, problem } = READERS[field](text);
  return { ...row, [field]: value, typed: { ...row.typed, [field]: problem ? text : undefined } };
}

/** Why the text left in a row's field could not be read, if there is any. */
export const typingProblem = (row, field) => READERS[field](row.typed?.[field] ?? "").problem;

/**
 * Puts free text into a field of a report or a row. A text longer than `max` stays whole under `typed`
 * until it is shortened, while the field holds as much of it as the server takes.
 */
export const writeInto = (holder, field, text, max) => ({
  ...holder,
  [field]: cleanText(text.slice(0, max)),
  typed: { ...holder.typed, [field]: text.length > max ? text : undefined },
});

export const hasOverlongText = ({ typed = {} }) =>
  Boolean(typed.description ?? typed.activity ?? typed.unit);
