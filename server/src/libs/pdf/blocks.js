// Rows, tables and rules. Each function gives a list of blocks; pages.js says what a block is.
import { COLORS, PAGE } from "./look.js";
import { closed, gap, keptWithNext } from "./pages.js";

const GUTTER = 12;
const CELL_PADDING = 4;
// A row with more lines than this may go on on the next page.
const UNBROKEN_LINES = 10;

/** Gives each column its `x`. Those without a `width` share what the others leave. */
export function across(columns) {
  const taken = columns.reduce((sum, { width = 0 }) => sum + width + GUTTER, -GUTTER);
  const share = (PAGE.width - taken) / columns.filter(({ width }) => !width).length;
  let next = PAGE.left;
  return columns.map(({ width = share, ...column }) => {
    const x = next;
    next += width + GUTTER;
    return { ...column, x, width };
  });
}

const TOTAL_COLUMNS = across([{}, { isRight: true }]);

export const rule = (paper, color = COLORS.hairline, height = 0.5, width = PAGE.width) => [
  { height, draw: (y) => paper.drawBox(color, PAGE.left, y, width, height) },
];

/**
 * Texts side by side, as one block for each line. A cell is a text in `style`, or several under
 * each other by the names of their styles: `{ body: "…", detail: "…" }`.
 */
export function row(paper, columns, cells, style = "body") {
  const stacks = cells.map((cell, index) =>
    Object.entries(typeof cell === "string" ? { [style]: cell } : cell).flatMap(([name, text]) =>
      paper.lines(text, name, columns[index].width),
    ),
  );
  const count = Math.max(...stacks.map((stack) => stack.length));
  return Array.from({ length: count }, (_, at) => {
    const lines = stacks.map((stack) => stack[at]);
    const height = Math.max(...lines.map((line) => line?.style.leading ?? 0));
    const wouldLeaveOneLine = at === 0 || at === count - 2;
    return {
      height,
      staysWithNext: at < count - 1 && (count <= UNBROKEN_LINES || wouldLeaveOneLine),
      draw(y) {
        for (const [index, line] of lines.entries())
          if (line) paper.drawLine(line, columns[index], y + 0.76 * height);
      },
    };
  });
}

export const paragraph = (paper, text, style) => row(paper, across([{}]), [text], style);

/**
 * A table whose columns have a `title`, and may have a `width` and be `isRight`. The titles and the
 * `caption` blocks are repeated on each page. Fill it with `add(cells)`; `end()` gives the blocks.
 */
export function createTable(paper, definitions, caption = []) {
  const columns = across(definitions);
  const ruled = (lines, line) => [
    ...keptWithNext([gap(CELL_PADDING)]),
    ...closed(lines, gap(CELL_PADDING), ...line),
  ];
  const [hairline, strongRule] = [rule(paper), rule(paper, COLORS.text, 0.75)];
  const titles = columns.map(({ title }) => title);
  const head = keptWithNext([
    ...caption,
    ...ruled(row(paper, columns, titles, "detail"), strongRule),
  ]);
  const blocks = [...head];
  return {
    add(cells) {
      for (const block of ruled(row(paper, columns, cells), hairline))
        blocks.push({ ...block, head });
    },
    /** `total` is a label and a figure for a last row, which never stands alone on a page. */
    end(total) {
      if (!total) return blocks;
      const foot = ruled(row(paper, TOTAL_COLUMNS, total, "strong"), []);
      return [...blocks.slice(0, -1), ...keptWithNext(strongRule), ...foot];
    },
  };
}
