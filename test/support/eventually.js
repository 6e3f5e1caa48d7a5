import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

/** Asks again and again until the answer is truthy, and gives that answer. */
export async function eventually(ask) {
  const signal = AbortSignal.timeout(60_000);
  for (;;) {
    const answer = await ask();
    if (answer) return answer;
    assert(!signal.aborted, `Still not so after a minute: ${ask}`);
    await sleep(40);
  }
}
