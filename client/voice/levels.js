const FLOOR_DB = -60;
// A working microphone hears more than this in the quietest room.
const DEAD_SILENCE_DB = -85;

/** Loudness from 0 to 100, where 0 is kept for a microphone that hears nothing at all. */
export function levelOf(decibels) {
  if (decibels <= DEAD_SILENCE_DB) return 0;
  return Math.min(100, Math.max(1, Math.round(100 * (1 - decibels / FLOOR_DB))));
}

/** The loudest level in each of `count` equal stretches. */
export function peaksOf(levels, count) {
  if (levels.length === 0) return [];
  const edge = (bar) => Math.floor((bar * levels.length) / count);
  return Array.from({ length: count }, (_, bar) =>
    Math.max(levels[edge(bar)], ...levels.slice(edge(bar), edge(bar + 1))),
  );
}

export const isDeadSilent = (levels = []) => levels.length > 0 && levels.every((level) => !level);
