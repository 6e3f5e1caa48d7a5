import { entryMinutes } from "@oranota/domain";
import { createTable } from "../../libs/pdf/blocks.js";

/**
 * A table of time entries that ends in their total. `add(entry, leadingCells, heading)` fills the
 * `leadingColumns`, and puts the heading above the entry's activity.
 */
export function createTimesTable(
  { paper, t, formats },
  { textTitle, leadingColumns = [], caption },
) {
  const columns = [
    ...leadingColumns,
    { title: t("print.time"), width: 72 },
    { title: textTitle },
    { title: t("common.field.breakMinutes"), width: 60, isRight: true },
    { title: t("print.duration"), width: 80, isRight: true },
  ];
  const table = createTable(paper, columns, caption);
  let total = 0;
  return {
    add(entry, leadingCells = [], heading = "") {
      const minutes = entryMinutes(entry);
      total += minutes;
      table.add([
        ...leadingCells,
        {
          body: formats.timeSpan({ start: entry.start, end: entry.end }),
          detail: entry.crossesMidnight ? `(${t("common.nextDay")})` : "",
        },
        { strong: heading, body: entry.activity, detail: formats.clockChange(entry) },
        String(entry.breakMinutes || "–"),
        formats.duration(minutes),
      ]);
    },
    end: () => table.end([t("common.field.total"), formats.duration(total)]),
  };
}
