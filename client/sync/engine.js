// Decides when to send and when to ask for news. The two take turns: a pull that starts after the
// last write has been answered must show that write, which is how a restored server is found out.
import { Refusal, TRANSFER } from "@oranota/domain";
import { createObservable } from "../observable.js";
import { isUnanswered } from "../session/http.js";
import { pull } from "./pull.js";
import { createPush } from "./push.js";

const codeOf = (error) => (error instanceof Refusal ? error.code : "UNEXPECTED");

/** Starts syncing a store at once, and goes on until `stop()`. */
export function createSyncEngine(context) {
  const { store, api, clock, network, lifecycle, onContact } = context;
  const state = createObservable({
    // "online"; "offline" with no network; "unreachable" with one on which the server does not answer.
    connection: "online",
    isBusy: false,
    lastSyncAt: null,
    // The code of what kept the last round from finishing.
    problem: null,
  });
  const wanted = { round: false, restart: false, pull: false, pullAtOnce: false };
  let hasNetwork = true;
  let isStopped = false;
  let running = null;
  let cancelPullTimer = null;
  let cancelRetryTimer = null;

  const push = createPush(context, {
    isOnline: () => state.get().connection === "online",
    isStopped: () => isStopped,
  });

  function take(wish) {
    const was = wanted[wish];
    wanted[wish] = false;
    return was;
  }

  function planPull() {
    cancelPullTimer?.();
    wanted.pull = wanted.pullAtOnce = false;
    // Also with no network, as it may come back unannounced.
    cancelPullTimer = clock.after(TRANSFER.pullIntervalMs, () =>
      ask({ pull: true, pullAtOnce: Boolean(running) }),
    );
  }

  /** Says whether the server answered. */
  async function askForNews() {
    planPull();
    try {
      const news = await pull(context).catch((error) => {
        // One dropped connection does not make a working link a dead one.
        if (error.code !== "NO_CONNECTION" || state.get().connection !== "online") throw error;
        return pull(context);
      });
      const { connection, problem } = state.get();
      if (connection !== "online" || problem) ask({ restart: true });
      state.set({ connection: "online", problem: null });
      if (news.hasMore) ask({ pull: true });
      else await noteSync();
      await Promise.allSettled([onContact(api, news)]);
      return true;
    } catch (error) {
      const unanswered = hasNetwork ? "unreachable" : "offline";
      state.set({
        problem: codeOf(error),
        connection: isUnanswered(error) ? unanswered : "online",
      });
      return false;
    }
  }

  async function noteSync() {
    const lastSyncAt = clock.now();
    await store.meta.set("lastSyncAt", lastSyncAt);
    state.set({ lastSyncAt });
  }

  async function round() {
    cancelRetryTimer?.();
    if (!state.get().lastSyncAt) state.set({ lastSyncAt: await store.meta.get("lastSyncAt") });
    if (take("restart")) await store.outbox.restart();
    const isOffline = () => state.get().connection === "offline";
    const outcome = await push(
      () => isStopped || isOffline() || wanted.restart || wanted.pullAtOnce,
    );
    if (isStopped) return;
    const hasAnswered =
      (wanted.pull || outcome === "stalled") && !wanted.restart && (await askForNews());
    if (hasAnswered && outcome !== "done") wanted.round = true;

    // While the link is down, the pull's timer is the only one.
    const waitMs = state.get().connection === "online" ? await store.outbox.timeToNext() : null;
    if (waitMs !== null && !isStopped) cancelRetryTimer = clock.after(waitMs, () => ask());
  }

  async function run() {
    while (take("round") && !isStopped) {
      await round().catch((error) => state.set({ problem: codeOf(error) }));
    }
    running = null;
    // A round that broke off must leave a timer behind, or nothing would ever start the next.
    if (wanted.pull && !isStopped) planPull();
    state.set({ isBusy: false });
  }

  /** Asks for a round, and resolves once nothing more can be done for now. It never rejects. */
  function ask(wishes) {
    Object.assign(wanted, wishes, { round: true });
    running ??= Promise.resolve().then(run);
    state.set({ isBusy: true });
    return running;
  }

  const syncNow = () => ask({ restart: true, pull: true });

  const subscriptions = [
    store.db.subscribe((subjects) => subjects.includes("outbox") && ask()),
    lifecycle.subscribe((phase) => phase === "active" && syncNow()),
    network.subscribe((isConnected) => {
      hasNetwork = isConnected;
      if (!isConnected) return state.set({ connection: "offline" });
      if (state.get().connection === "offline") state.set({ connection: "online", problem: null });
      syncNow();
    }),
  ];
  planPull();
  syncNow();

  return {
    state,
    /** Restarts all that failed for a passing reason, sends, and asks for news. */
    syncNow,
    /** Asks for news, and leaves the waits as they are. */
    refresh: () => ask({ pull: true }),
    whenIdle: async () => running,
    async stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelPullTimer();
      cancelRetryTimer?.();
      await running;
    },
  };
}
