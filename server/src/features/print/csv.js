import { entryMinutes, formatsFor, materialsOf, referenceOf, translator } from "@oranota/domain";
import { stringify } from "csv-stringify/sync";

const decimalHours = (formats, minutes) => formats.decimal(Math.round(minutes / 0.6) / 100);

/** Each set of columns maps the key of a header's text to what a row shows under it. */
function sharedColumns(t) {
  const types = t("common.type", { returnObjects: true });
  const statuses = t("common.status", { returnObjects: true });
  return {
    "common.field.reference": referenceOf,
    "common.field.date": (report) => report.date,
    "common.field.worker": (report) => report.workerName,
    "common.field.email": (report) => report.workerEmail,
    "common.field.project": (report) => report.projectName,
    "common.field.projectNumber": (report) => report.projectNumber,
    "common.field.customer": (report) => report.customerName,
    "common.field.type": (report) => types[report.type],
    "common.field.status": (report) => statuses[report.status],
  };
}

const reportColumns = (formats) => ({
  "print.minutes": (report) => report.totalMinutes,
  "print.hours": (report) => decimalHours(formats, report.totalMinutes),
  "common.field.description": (report) => report.description,
  "common.field.materials": (report) =>
    materialsOf(report)
      .map(({ quantity, unit, description }) =>
        [formats.quantity(quantity), unit, description].filter(Boolean).join(" "),
      )
      .join(" | "),
  "print.signer": (report) => report.signature.signerName,
});

const entryColumns = (formats) => ({
  "common.field.start": (_, entry) => entry.start,
  "common.field.end": (_, entry) => entry.end,
  "common.field.breakMinutes": (_, entry) => entry.breakMinutes ?? 0,
  "print.clockShift": (_, entry) => entry.clockShiftMinutes,
  "print.minutes": (_, entry) => entryMinutes(entry),
  "print.hours": (_, entry) => decimalHours(formats, entryMinutes(entry)),
  "common.field.activity": (_, entry) => entry.activity,
});

/** What Excel opens by a double click in that language. */
const dialectOf = (language) => ({
  delimiter: language === "en" ? "," : ";",
  record_delimiter: "windows",
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  // Spaces would hide a formula's first sign from the check.
  cast: { string: (text) => text.trim() },
});

const csvOf = (columnsOf, linesOf) =>
  async function* (batches, { language }) {
    const t = translator(language);
    const columns = { ...sharedColumns(t), ...columnsOf(formatsFor(language)) };
    const cells = Object.values(columns);
    const dialect = dialectOf(language);
    // It goes out with the first batch, so that a failing database still gets its proper answer.
    let head = stringify([Object.keys(columns).map((key) => t(key))], { ...dialect, bom: true });
    for await (const reports of batches) {
      const records = reports.flatMap((report) =>
        linesOf(report).map((line) => cells.map((cell) => cell(report, line))),
      );
      yield head + stringify(records, dialect);
      head = "";
    }
  };

/** Yields a file with a row for each report. */
export const reportsCsv = csvOf(reportColumns, (report) => [report]);

/** Yields a file with a row for each time entry. */
export const timesCsv = csvOf(entryColumns, (report) => report.entries);
