import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";

/** A one-page PDF about a project. */
export function writeDocument(title, { name, number }, lines) {
  const pdf = new PdfDocument({ size: "A4" });
  pdf.fontSize(22).text(title).fontSize(12).text(`${number}, ${name}`).moveDown(2);
  pdf.list(lines, { paragraphGap: 8, bulletRadius: 2 }).end();
  return buffer(pdf);
}
