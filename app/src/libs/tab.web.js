// A browser's SQLite serves one tab at a time, and lets go of its files only with the page. So a tab
// holds a lock for as long as its page lives, and gives way by loading again.
const NAME = "oranota-tab";
// After a reload, the page before may hold the lock a moment longer.
const GRACE_MS = 500;

const otherTabs = new BroadcastChannel(NAME);
const reload = () => window.location.reload();
let isOwn = false;

const hold = (options) =>
  new Promise((resolve) => {
    navigator.locks
      .request(NAME, options, (lock) => {
        resolve((isOwn = Boolean(lock)));
        return lock && new Promise(() => {});
      })
      // A browser that refuses locks refuses all storage, which the start then reports.
      .catch(() => resolve(!options.signal));
  });

// A waiting tab has nothing to lose, and its version's files have just been removed.
navigator.serviceWorker?.addEventListener("controllerchange", () => isOwn || reload());

export default {
  reload,

  /** Gives "own", "otherTab" or "insecure". `giveWay` is called when another tab asks for its turn. */
  async claim(giveWay) {
    if (!window.isSecureContext) return "insecure";
    otherTabs.onmessage = () => isOwn && giveWay();
    const isHeld =
      (await hold({ ifAvailable: true })) ||
      (await hold({ signal: AbortSignal.timeout(GRACE_MS) }));
    return isHeld ? "own" : "otherTab";
  },

  /** Resolves once the other tab has given way or is closed. */
  async takeOver() {
    const holding = hold({});
    otherTabs.postMessage("give way");
    await holding;
  },
};
