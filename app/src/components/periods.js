import { calendarDate, dateField, periodOf } from "@oranota/domain";

const NAMED = {
  thisWeek: ["week", 0],
  lastWeek: ["week", 1],
  thisMonth: ["month", 0],
  lastMonth: ["month", 1],
  thisYear: ["year", 0],
};

/** `{ from, to }` of a period like "lastMonth". "anyTime" has neither. */
export const namedPeriod = (name) =>
  name === "anyTime"
    ? { from: undefined, to: undefined }
    : periodOf(calendarDate(Date.now()), ...NAMED[name]);

export const nameOfPeriod = ({ from, to }, names) =>
  names.find((name) => namedPeriod(name).from === from && namedPeriod(name).to === to);

/** The period in a screen's address, where anything may have been typed. */
export function readPeriod(params) {
  const [from, to] = [params.from, params.to].map((date) => dateField.safeParse(date).data);
  return from > to ? { from: to, to: from } : { from, to };
}
