import { REPORT_TYPES, weekOf } from "@oranota/domain";
import { filtered } from "../inbox/filter.js";
import { listSums } from "./queries.js";

function weeksOf(days) {
  const weeks = new Map();
  for (const { date, minutes } of days) {
    const week = weekOf(date);
    weeks.set(week, (weeks.get(week) ?? 0) + minutes);
  }
  return Array.from(weeks, ([week, minutes]) => ({ week, minutes }));
}

function statisticsOf(sums) {
  const by = (key) =>
    sums
      .filter((sum) => sum[key])
      .map(({ [key]: value, name, minutes, count }) => ({ [key]: value, name, minutes, count }));
  const countOf = (type) => sums.find((sum) => sum.type === type)?.count ?? 0;
  return {
    totalMinutes: by("type").reduce((total, { minutes }) => total + minutes, 0),
    byProject: by("projectId"),
    byWorker: by("userId"),
    byWeek: weeksOf(by("date")),
    countByType: Object.fromEntries(REPORT_TYPES.map((type) => [type, countOf(type)])),
  };
}

export default async function statisticsRoutes(app, { pool }) {
  app.get("/admin/statistics", filtered(), async ({ user, query }) =>
    statisticsOf(await listSums(pool, user.orgId, query)),
  );
}
