import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";

/** Asks `condition` again and again until it gives something, and gives that. */
export async function until(condition) {
  const patience = AbortSignal.timeout(60_000);
  for (;;) {
    const result = await condition();
    if (result) return result;
    assert(!patience.aborted, `Waited in vain for ${condition}`);
    await setTimeout(20);
  }
}
