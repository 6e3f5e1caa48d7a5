import { setImmediate } from "node:timers/promises";
import { formatsFor, LIMITS, referenceOf, Refusal, translator } from "@oranota/domain";
import { createTable, paragraph } from "../../libs/pdf/blocks.js";
import { gap } from "../../libs/pdf/pages.js";
import { createStationery } from "./stationery.js";
import { createTimesTable } from "./timesTable.js";

async function withinLimit(batches) {
  const reports = [];
  let rows = 0;
  for await (const batch of batches) {
    reports.push(...batch);
    for (const { entries } of batch) rows += entries.length;
    if (rows > LIMITS.timesheetRows) throw new Refusal("TOO_MANY_ROWS");
  }
  return reports;
}

/** By id, as two workers may share a name, and under the name on their latest report. */
function byWorker(reports, language) {
  const groups = new Map(reports.map(({ userId }) => [userId, []]));
  for (const report of reports) groups.get(report.userId).push(report);
  return Array.from(groups.values(), (own) => ({
    name: own.at(-1).workerName,
    email: own.at(-1).workerEmail,
    reports: own,
  })).sort((a, b) => a.name.localeCompare(b.name, language));
}

function overview({ paper, t, formats }, workers) {
  if (workers.length === 0) return paragraph(paper, t("print.noReports"));
  const duration = (some) =>
    formats.duration(some.reduce((sum, report) => sum + report.totalMinutes, 0));
  const table = createTable(paper, [
    { title: t("common.field.worker") },
    { title: t("common.tabs.Reports"), width: 60, isRight: true },
    { title: t("print.duration"), width: 110, isRight: true },
  ]);
  for (const { name, reports } of workers)
    table.add([name, formats.number(reports.length), duration(reports)]);
  return table.end([t("common.field.total"), duration(workers.flatMap(({ reports }) => reports))]);
}

async function timesOf(sheet, { name, email, reports }) {
  const { paper, t, formats } = sheet;
  const table = createTimesTable(sheet, {
    caption: [...paragraph(paper, { heading: name, detail: email }), gap(4)],
    leadingColumns: [{ title: t("common.field.date"), width: 80 }],
    textTitle: `${t("common.field.project")} / ${t("common.field.activity")}`,
  });
  for (const report of reports) {
    const day = { body: formats.day(report.date), detail: referenceOf(report) };
    const project = [report.projectNumber, report.projectName].filter(Boolean).join(" · ");
    for (const entry of report.entries) table.add(entry, [day], project);
    // Measuring thousands of rows takes a while, and other requests must not wait for it.
    await setImmediate();
  }
  return table.end();
}

/** Each worker's pages can be handed out on their own, and only one worker's are in memory. */
async function* printWorkers(sheet, opening, workers) {
  if (workers.length === 1) {
    yield* sheet.print([...opening, gap(12), ...(await timesOf(sheet, workers[0]))]);
    return;
  }
  const heading = sheet.t("print.overview");
  yield* sheet.print([...opening, ...sheet.section(heading, overview(sheet, workers))], heading);
  for (const worker of workers) yield* sheet.print(await timesOf(sheet, worker), worker.name);
}

/** Yields the PDF of a filter's time entries. It refuses too many before its first byte. */
export async function* timesheetPdf(batches, { firm, language, filter }) {
  const [t, formats] = [translator(language), formatsFor(language)];
  const reports = await withinLimit(batches);
  const range = [filter.from ?? reports[0]?.date, filter.to ?? reports.at(-1)?.date];
  const subtitle = range.filter(Boolean).map(formats.date).join(" – ");
  const sheet = createStationery({ firm, language, title: t("print.timesheet"), subtitle });
  const facts = [
    [t("common.field.project"), filter.projectId && reports.at(-1)?.projectName],
    [t("common.field.status"), filter.status && t(`common.status.${filter.status}`)],
  ];
  yield* printWorkers(sheet, sheet.opening(facts), byWorker(reports, language));
  yield* sheet.paper.end();
}
