// A browser's SQLite serves one tab at a time, and lets go of its files only with the page. So a tab
// holds a lock for as long as its page lives, and gives way by loading again.
const NAME = "oranota-tab";
// After a reload, the page before may hold the lock a moment longer.
const GRACE_MS = 500;

const otherTabs = new BroadcastChannel(NAME);
const reload = () => window.location.reload();
let turn = null;

const hold = (options) =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(NAME, options, (lock) => {
        resolve(Boolean(lock));
        return lock && new Promise(() => {});
      })
      .catch((error) => (options.signal?.aborted ? resolve(false) : reject(error)));
  });

/** Keeps this tab's next page from taking the lock while the tab in use happens to reload. */
const standBack = () => sessionStorage.setItem(NAME, "waiting");

async function holdIfFree() {
  const standsBack = sessionStorage.getItem(NAME);
  sessionStorage.removeItem(NAME);
  if (standsBack) return false;
  return (await hold({ ifAvailable: true })) || hold({ signal: AbortSignal.timeout(GRACE_MS) });
}

// A waiting tab has nothing to lose, and its version's files have just been removed.
navigator.serviceWorker?.addEventListener("controllerchange", () => {
  if (turn !== "otherTab") return;
  standBack();
  reload();
});

// A form with unsaved text says so by objecting to this event.
const mayLeave = () => window.dispatchEvent(new Event("beforeunload", { cancelable: true }));

const noteTurn = (isHeld) => (turn = isHeld ? "own" : "otherTab");

export default {
  reload,

  /** Gives "own", "otherTab" or "insecure". `giveWay` is called when another tab asks for its turn. */
  async claim(giveWay) {
    if (!window.isSecureContext) return "insecure";
    otherTabs.addEventListener("message", ({ data }) => {
      if (turn !== "own" || data !== "request") return;
      if (!mayLeave()) return otherTabs.postMessage("refusal");
      standBack();
      giveWay();
    });
    return noteTurn(await holdIfFree());
  },

  /** Gives "own" once the other tab has given way or is closed, and "otherTab" if it refuses. */
  async takeOver() {
    turn = null;
    const refusal = new AbortController();
    otherTabs.onmessage = ({ data }) => data === "refusal" && refusal.abort();
    const holding = hold({ signal: refusal.signal });
    otherTabs.postMessage("request");
    return noteTurn(await holding);
  },
};
