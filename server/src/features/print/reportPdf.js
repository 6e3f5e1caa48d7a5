import { buffer } from "node:stream/consumers";
import {
  attachmentsOfKind,
  isBlankRow,
  isHandedIn,
  materialsOf,
  referenceOf,
  translator,
} from "@oranota/domain";
import { across, createTable, paragraph, row, rule } from "../../libs/pdf/blocks.js";
import { COLORS } from "../../libs/pdf/look.js";
import { closed, drawFrom, gap, heightOf, keptWithNext } from "../../libs/pdf/pages.js";
import { fileName } from "./fileName.js";
import { loadPictures } from "./pictures.js";
import { createStationery } from "./stationery.js";
import { createTimesTable } from "./timesTable.js";

const HALVES = across([{}, {}]);
const PHOTO_HEIGHT = 300;
const SIGNATURE_HEIGHT = 100;
const LACK_HEIGHT = 56;

const filled = (rows) => rows.filter((line) => !isBlankRow(line));

function times(sheet, report) {
  const table = createTimesTable(sheet, { textTitle: sheet.t("common.field.activity") });
  for (const entry of filled(report.entries)) table.add(entry);
  return table.end();
}

function materials({ paper, t, formats }, report) {
  const lines = filled(materialsOf(report));
  if (lines.length === 0) return [];
  const table = createTable(paper, [
    { title: t("print.item") },
    { title: t("common.field.quantity"), width: 90, isRight: true },
    { title: t("common.field.unit"), width: 80 },
  ]);
  for (const { description, quantity, unit } of lines)
    table.add([description, formats.quantity(quantity ?? ""), unit]);
  return table.end();
}

/** A picture in a column, or a grey box that says why it is not there. */
function framed({ paper, t }, { jpeg, width, height, lack }, column, maxHeight) {
  if (jpeg) {
    const scale = Math.min(column.width / width, maxHeight / height);
    return {
      height: height * scale,
      draw: (y) => paper.drawImage(jpeg, column.x, y, width * scale, height * scale),
    };
  }
  const note = row(paper, [{ x: column.x + 12, width: column.width - 24 }], [t(lack)]);
  return {
    height: LACK_HEIGHT,
    draw(y) {
      paper.drawBox(COLORS.tint, column.x, y, column.width, LACK_HEIGHT);
      drawFrom(y + (LACK_HEIGHT - heightOf(note)) / 2, note);
    },
  };
}

function signature(sheet, report, pictures) {
  const { paper, t, formats } = sheet;
  if (!report.signature) return paragraph(paper, t("errors.SIGNATURE_MISSING"));
  const { attachmentId, signerName, signedAt } = report.signature;
  const picture = framed(sheet, pictures.get(attachmentId), HALVES[0], SIGNATURE_HEIGHT);
  return [
    ...keptWithNext([picture, gap(4), ...rule(paper, COLORS.text, 0.75, HALVES[0].width), gap(4)]),
    ...row(paper, HALVES, [{ strong: signerName, detail: formats.wallClock(signedAt) }]),
  ];
}

function photos(sheet, report, pictures) {
  const all = attachmentsOfKind(report, "photo");
  const blocks = [];
  for (let first = 0; first < all.length; first += 2) {
    const pair = all
      .slice(first, first + 2)
      .map(({ id }, side) => framed(sheet, pictures.get(id), HALVES[side], PHOTO_HEIGHT));
    const captions = pair.map((_, side) =>
      sheet.t("print.photo", { number: first + side + 1, total: all.length }),
    );
    const above = [gap(first ? 10 : 0), ...row(sheet.paper, HALVES, captions, "detail"), gap(2)];
    blocks.push(...keptWithNext(above), {
      height: Math.max(...pair.map(({ height }) => height)),
      draw: (y) => pair.forEach(({ draw }) => draw(y)),
    });
  }
  return blocks;
}

async function* printReport(sheet, report, pictures) {
  const { t } = sheet;
  const facts = [
    [t("common.field.date"), { strong: sheet.formats.day(report.date) }],
    [t("common.field.project"), { strong: report.projectName }],
    [t("common.field.projectNumber"), report.projectNumber],
    [t("common.field.customer"), report.customerName],
    [t("common.field.address"), report.address],
    [t("common.field.worker"), report.workerName],
    [t("common.field.status"), !isHandedIn(report) && t(`common.status.${report.status}`)],
  ];
  const section = (field, blocks) => sheet.section(t(`common.field.${field}`), blocks);
  const work = [
    ...section("workingTime", times(sheet, report)),
    ...section("materials", materials(sheet, report)),
    ...section("description", paragraph(sheet.paper, report.description)),
  ];
  yield* sheet.print([
    ...sheet.opening(facts),
    // The signature never stands on a page without any of what was signed.
    ...closed(work, ...section("signature", signature(sheet, report, pictures))),
    ...section("photos", photos(sheet, report, pictures)),
  ]);
  yield* sheet.paper.end();
}

/** The PDF of a report as `presentReport` gives it: `{ filename, content }`. */
export async function reportPdf(media, report, { firm, language }) {
  const pictures = await loadPictures(media, report);
  const title = translator(language)(`common.reportOfType.${report.type}`);
  const sheet = createStationery({ firm, language, title, subtitle: referenceOf(report) });
  return {
    filename: fileName([title, referenceOf(report)], "pdf"),
    content: await buffer(printReport(sheet, report, pictures)),
  };
}
