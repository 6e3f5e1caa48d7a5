// A work date is a calendar date, "YYYY-MM-DD". It never passes through UTC.
import dayjs from "dayjs";
import isoWeek from "dayjs/plugin/isoWeek.js";

dayjs.extend(isoWeek);

/** The calendar date of an instant, in this machine's zone. */
export const calendarDate = (instant) => dayjs(instant).format("YYYY-MM-DD");

export const addDays = (date, days) => calendarDate(dayjs(date).add(days, "day"));

/** An instant with this machine's offset, like 2027-03-04T16:04:00+01:00. */
export const localTimestamp = (instant) => dayjs(instant).format();

/** The ISO week with its own year, like 2027-W09. */
export function weekOf(date) {
  const day = dayjs(date);
  return `${day.isoWeekYear()}-W${String(day.isoWeek()).padStart(2, "0")}`;
}

/** The first and last date of the "week", "month" or "year" that lies `back` before that of `date`. */
export function periodOf(date, unit, back = 0) {
  const day = dayjs(date).subtract(back, unit);
  const span = unit === "week" ? "isoWeek" : unit;
  return { from: calendarDate(day.startOf(span)), to: calendarDate(day.endOf(span)) };
}
