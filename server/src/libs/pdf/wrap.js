// Where a line may end, from the best place to the last resort.
const BREAKS = [/(?<= )/, /(?<=[-/,;])/, /(?=\P{M})/u];

/** Cuts text into lines no wider than `width`. A word is only cut if it fits on no line. */
export function wrap(text, width, widthOf) {
  const lines = [];
  let used;

  function place(piece, depth) {
    const needed = widthOf(piece);
    if (needed > width && depth < BREAKS.length) {
      for (const part of piece.split(BREAKS[depth])) place(part, depth + 1);
    } else if (used + needed > width && piece.trim()) {
      lines.push(piece);
      used = needed;
    } else {
      lines[lines.length - 1] += piece;
      used += needed;
    }
  }

  for (const paragraph of text.split("\n")) {
    lines.push("");
    used = 0;
    place(paragraph, 0);
  }
  return lines.map((line) => line.trimEnd());
}
