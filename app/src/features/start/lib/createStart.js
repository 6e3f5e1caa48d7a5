import { createObservable } from "@oranota/client";

/** Starts the session when it is this tab's turn, and ends it in good order before a page goes. */
export default function createStart({ session, services: { tab, offlineCopy } }) {
  // `turn` is "own", null while a page comes or goes, or else the name of what is in the way.
  const state = createObservable({ turn: null, hasUpdate: false });

  async function enter(turn) {
    state.set({ turn });
    if (turn !== "own") return;
    await session.start();
    // Only now, so that the first screen does not share the link with it.
    offlineCopy?.keep(() => state.set({ hasUpdate: true }));
  }

  async function reloadAfter(lastStep) {
    // The screens go first: they save what they hold, and the address stays as it is.
    state.set({ turn: null });
    await session.stop().then(lastStep).finally(tab.reload);
  }

  return {
    state,

    async begin() {
      // A tab that has to wait still speaks the user's language.
      await session.peek();
      await enter(await tab.claim(reloadAfter).catch(() => "blocked"));
    },

    async takeOver() {
      state.set({ turn: "takingOver" });
      await enter((await tab.takeOver()) === "own" ? "own" : "refused");
    },

    update: () => reloadAfter(offlineCopy.switchOver),

    // A browser's SQLite that has once failed to start stays so for the life of its page.
    retry: tab.reload ?? session.start,
  };
}
