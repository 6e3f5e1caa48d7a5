import { addDays, periodOf, weekOf } from "@oranota/domain";

// A calendar year can touch this many.
const MOST_WEEKS = 54;
const SECTIONS = 4;

/**
 * The period's weeks, those without hours too. Of more than a year, only the year up to the last week
 * with hours, and then `isCut` says whether hours lie before it.
 */
export function weeksToChart({ from, to }, byWeek) {
  const minutesIn = new Map(byWeek.map(({ week, minutes }) => [week, minutes]));
  let weeks = [];
  for (let monday = periodOf(from, "week").from; monday <= to; monday = addDays(monday, 7))
    weeks.push(weekOf(monday));
  if (weeks.length > MOST_WEEKS)
    weeks = weeks.filter((week) => week <= byWeek.at(-1).week).slice(-MOST_WEEKS);
  return {
    weeks: weeks.map((week) => ({ week, minutes: minutesIn.get(week) ?? 0 })),
    isCut: byWeek[0].week < weeks[0],
  };
}

/** An axis of round, whole hours that holds the `highest` bar. */
export function axisFor(highest) {
  const least = Math.max(1, highest / SECTIONS);
  const power = 10 ** Math.floor(Math.log10(least));
  const stepValue = [1, 2, 5, 10].map((factor) => factor * power).find((step) => step >= least);
  const noOfSections = Math.max(1, Math.ceil(highest / stepValue));
  return { stepValue, noOfSections, maxValue: stepValue * noOfSections };
}
