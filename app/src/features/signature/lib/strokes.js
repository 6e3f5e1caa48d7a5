// A stroke is a list of [x, y] on a pad of fixed size, so it keeps its shape when the window changes.
export const PAD = { width: 1000, height: 600 };

const LEAST_REACH = 80;

const spreadOf = (values) => Math.max(...values) - Math.min(...values);

const reachOf = (stroke) =>
  Math.hypot(spreadOf(stroke.map(([x]) => x)), spreadOf(stroke.map(([, y]) => y)));

/** Dots and the tremor of a resting finger are no signature. */
export const hasRealStroke = (strokes) => strokes.some((stroke) => reachOf(stroke) >= LEAST_REACH);

/** An SVG path that curves from the middle between two points to the next such middle. */
export function pathOf(stroke) {
  const curves = stroke.slice(1).map(([x, y], index) => {
    const [fromX, fromY] = stroke[index];
    return `Q${fromX},${fromY} ${(fromX + x) / 2},${(fromY + y) / 2}`;
  });
  return `M${stroke[0]}${curves.join("")}L${stroke.at(-1)}`;
}
