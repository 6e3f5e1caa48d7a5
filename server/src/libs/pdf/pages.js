// A document is a list of blocks, and no block is ever cut. A block has a `height`, and may have:
//   draw(y)        draws it, with its top at y
//   staysWithNext  no page ends after it
//   head           blocks to repeat above it if it comes first on a page
import { PAGE } from "./look.js";

export const gap = (height) => ({ height });

export const keptWithNext = (blocks) => blocks.map((block) => ({ ...block, staysWithNext: true }));

/** Adds `below` to the blocks, on the page of their last one. */
export const closed = (blocks, ...below) => [
  ...blocks.slice(0, -1),
  ...keptWithNext([...blocks.slice(-1), ...below.slice(0, -1)]),
  below.at(-1),
];

function* unbreakableRuns(blocks) {
  let start = 0;
  for (const [index, block] of blocks.entries()) {
    if (block.staysWithNext && index < blocks.length - 1) continue;
    yield blocks.slice(start, index + 1);
    start = index + 1;
  }
}

export const heightOf = (blocks) => blocks.reduce((sum, { height }) => sum + height, 0);

/** Gives the blocks of each page. */
export function paginate(blocks) {
  const pages = [];
  let room = 0;
  for (const run of unbreakableRuns(blocks)) {
    if (heightOf(run) > room) {
      const head = run[0].head ?? [];
      pages.push([...head]);
      room = PAGE.bottom - PAGE.top - heightOf(head);
    }
    pages.at(-1).push(...run);
    room -= heightOf(run);
  }
  return pages;
}

export function drawFrom(top, blocks) {
  let y = top;
  for (const { draw, height } of blocks) {
    draw?.(y);
    y += height;
  }
}
