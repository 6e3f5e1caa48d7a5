import { axisFor, weeksToChart } from "./charts";

test("weeks without hours get a bar too, also across the turn of a year", () => {
  const byWeek = [{ week: "2026-W53", minutes: 60 }];
  expect(weeksToChart({ from: "2026-12-27", to: "2027-01-04" }, byWeek)).toEqual({
    weeks: [{ week: "2026-W52", minutes: 0 }, ...byWeek, { week: "2027-W01", minutes: 0 }],
    isCut: false,
  });
});

test("of many years, the chart has the one up to the last week with hours", () => {
  const byWeek = ["2020-W10", "2027-W09"].map((week) => ({ week, minutes: 60 }));
  const { weeks, isCut } = weeksToChart({ from: "2000-01-01", to: "2099-12-31" }, byWeek);
  expect([weeks.length, weeks.at(-1), isCut]).toEqual([54, byWeek[1], true]);
});

test.each([
  [0.25, 1, 1],
  [8.5, 5, 10],
  [40, 10, 40],
  [1640, 500, 2000],
])("the axis for %d hours has steps of %d up to %d", (highest, stepValue, maxValue) => {
  expect(axisFor(highest)).toMatchObject({ stepValue, maxValue });
});
