import { setImmediate } from "node:timers/promises";
import PDFDocument from "pdfkit";
import { FONTS, printable, UNPRINTABLE } from "./fonts.js";
import { PAGE, STYLES } from "./look.js";
import { drawFrom, paginate } from "./pages.js";
import { wrap } from "./wrap.js";

/** One A4 document: measures text, draws, and in the end gives the bytes. */
export function createPaper({ title, author, language }) {
  const doc = new PDFDocument({
    size: "A4",
    pdfVersion: "1.4",
    autoFirstPage: false,
    lang: language,
    displayTitle: true,
    info: { Title: title, Author: author, Creator: "Oranota" },
  });
  for (const [name, bytes] of Object.entries(FONTS)) doc.registerFont(name, bytes);
  const use = ({ font, size }) => doc.font(font).fontSize(size);
  let hasUnprintable = false;

  return {
    /** Whether a text that waits to be printed has a character that the font lacks. */
    hasUnprintable: () => hasUnprintable,

    /** The lines, each `{ text, style }`, that a text takes in a column. */
    lines(text, styleName, width) {
      const style = STYLES[styleName];
      const shown = printable(text)
        .trim()
        .replace(/\n\s*\n/g, "\n\n");
      hasUnprintable ||= shown.includes(UNPRINTABLE);
      use(style);
      const lines = shown ? wrap(shown, width, (piece) => doc.widthOfString(piece)) : [];
      return lines.map((line) => ({ text: line, style }));
    },

    drawLine({ text, style }, { x, width, isRight }, baseline) {
      use(style).fillColor(style.color);
      const left = isRight ? x + width - doc.widthOfString(text) : x;
      doc.text(text, left, baseline, { lineBreak: false, baseline: "alphabetic" });
    },

    drawBox: (color, x, y, width, height) => doc.rect(x, y, width, height).fill(color),

    drawImage: (jpeg, x, y, width, height) => doc.image(jpeg, x, y, { width, height }),

    /**
     * Adds pages, and yields the bytes that are ready. `footer(page, pages)` gives the blocks under
     * each. Other requests get their turn between two pages.
     */
    async *print(blocks, footer) {
      const pages = paginate(blocks);
      for (const [index, page] of pages.entries()) {
        doc.addPage();
        drawFrom(PAGE.top, page);
        drawFrom(PAGE.footer, footer(index + 1, pages.length));
        while (doc.readableLength > 0) yield doc.read();
        await setImmediate();
      }
      hasUnprintable = false;
    },

    /** Yields the rest of the file. */
    async *end() {
      doc.end();
      yield* doc;
    },
  };
}
