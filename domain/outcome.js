import { isHandedIn } from "./report.js";

/** Whether `later` is the version `earlier`, or grew out of it. */
export const descendsFrom = (later, earlier) => later.history.includes(earlier.history.at(-1));

/**
 * What the server does with a PUT or DELETE: "repeat", "store", or the code that it refuses with.
 * Both arguments need `history`; a deletion has no `status`; `stored` is null for an unknown id.
 */
export function outcomeOfWrite(stored, incoming) {
  if (!stored) return "store";
  if (descendsFrom(stored, incoming)) return "repeat";
  if (stored.status === "reviewed") return "REPORT_REVIEWED";
  if (stored.status === "submitted") return "REPORT_SUBMITTED";
  // A customer's signature beats any draft or deletion.
  if (isHandedIn(incoming) || descendsFrom(incoming, stored)) return "store";
  return "VERSION_CONFLICT";
}
