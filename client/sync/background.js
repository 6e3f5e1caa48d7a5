import { createQueue } from "../queue.js";

// Android ends a run after ten minutes, and plans the next only once this one has ended.
const BUDGET_MS = 8 * 60_000;

/**
 * Lends the time that a phone grants in the background to the open account's sync engine. The phone
 * may start the app for that alone, so this is called at module scope.
 */
export function sendInBackground({ session, services: { background, clock } }) {
  async function send() {
    await session.start();
    await session.state.get().workspace?.sync?.syncNow();
  }

  background.define(async (expiry) => {
    let cancelTimer;
    const budget = new Promise((resolve) => (cancelTimer = clock.after(BUDGET_MS, resolve)));
    await Promise.race([send(), expiry, budget]).finally(cancelTimer);
  });

  const inTurn = createQueue();
  session.state.subscribe(({ phase, workspace }) => {
    // Until the storage has opened, it is not known whether there is anything to send.
    if (phase !== "open" && phase !== "signedOut") return;
    // A phone may refuse, and the app works without.
    Promise.allSettled([inTurn(workspace?.sync ? background.schedule : background.cancel)]);
  });
}
