// The service worker's copy of the app, from which it starts with no network.
const CHECK_INTERVAL_MS = 60 * 60_000;
const SWITCH_LIMIT_MS = 10_000;

// Missing on plain http, and in some private windows.
const { serviceWorker } = navigator;

async function check(onUpdate) {
  const registration = await serviceWorker.register("/sw.js");
  const tell = () => serviceWorker.controller && registration.waiting && onUpdate();
  tell();
  await registration.update();
  tell();
  registration.installing?.addEventListener("statechange", tell);
}

export default serviceWorker && {
  /** Makes the copy and looks for newer ones. `onUpdate` is called when one is here in full. */
  keep(onUpdate) {
    const tryCheck = () => Promise.allSettled([check(onUpdate)]);
    tryCheck();
    setInterval(tryCheck, CHECK_INTERVAL_MS);
    window.addEventListener("online", tryCheck);
    document.addEventListener("visibilitychange", () => document.hidden || tryCheck());
  },

  /** Puts the newer copy in place. The page has to load again straight after. */
  async switchOver() {
    const { waiting } = await serviceWorker.ready;
    if (!waiting) return;
    await new Promise((resolve) => {
      waiting.addEventListener("statechange", resolve);
      setTimeout(resolve, SWITCH_LIMIT_MS);
      waiting.postMessage({ type: "SKIP_WAITING" });
    });
  },
};
