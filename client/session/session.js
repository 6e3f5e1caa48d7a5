// Who is using the app, and so which workspace is open.
import { createObservable } from "../observable.js";
import { createQueue } from "../queue.js";
import { askForSession, authRequest, writeTokens } from "./api.js";
import { createDeviceRecord } from "./deviceRecord.js";
import { bodyOf, createHttp } from "./http.js";
import { createShelf } from "./shelf.js";
import { createSignOuts } from "./signOuts.js";
import { openWorkspace } from "./workspace.js";

const DEMO = { workspace: "demo", isDemo: true };

const signedOut = ({ account: { isDemo, server, tokenKey }, signOuts }) => ({
  account: null,
  isLanguageUnsent: false,
  signOuts: isDemo ? signOuts : [...signOuts, { server, tokenKey }],
});

export function createSession(services) {
  const state = createObservable({
    // "starting", "signedOut", "open", or "failed" if the device's storage would not open.
    phase: "starting",
    workspace: null,
    user: null,
    // The open account's, or else the one to suggest.
    server: services.server.address,
    // The user's own choice, if they made one.
    language: null,
    // The server ended the last sign-in.
    wasEnded: false,
  });
  const device = createDeviceRecord(services, ({ account, lastServer, language }) =>
    state.set({
      language,
      server: lastServer ?? services.server.address,
      ...(account && { user: account.user ?? null }),
    }),
  );
  const shelf = createShelf(services, device);
  const signOuts = createSignOuts(services, device);
  const inTurn = createQueue();

  /** Runs after each pull, when the server is known to be there. */
  async function catchUp(api, { role }) {
    const { account, language, isLanguageUnsent } = device.get();
    if (role !== account.user.role) await api.renew();
    if (!isLanguageUnsent) return;
    await api.call({ method: "PATCH", url: "/me", data: { language } });
    await device.update((record) => ({ isLanguageUnsent: record.language !== language }));
  }

  /** Opens the workspace that the device's record names, unless it is open. */
  async function follow() {
    if (state.get().workspace) return;
    try {
      await device.load();
      const { account } = device.get();
      if (!account) return state.set({ phase: "signedOut", user: null });
      const isCurrent = (record) => record.account?.tokenKey === account.tokenKey;
      const workspace = await openWorkspace(services, account, {
        onContact: catchUp,
        onUser: (user) =>
          device.update((record) => isCurrent(record) && { account: { ...account, user } }),
        // If this fails, the workspace opens again and its next call ends up here again.
        onEnded: () =>
          Promise.allSettled([step(() => isCurrent(device.get()) && leave({ wasEnded: true }))]),
      });
      state.set({ phase: "open", workspace, wasEnded: false });
    } catch {
      state.set({ phase: "failed" });
    }
  }

  /** Whatever becomes of a step, the open workspace afterwards is the one on record. */
  const step = (work) => inTurn(() => Promise.resolve().then(work).finally(follow));

  async function closeWorkspace() {
    const { workspace } = state.get();
    state.set({ phase: "starting", workspace: null });
    return workspace ? workspace.close() : true;
  }

  async function leave({ wasEnded = false } = {}) {
    const { account } = device.get();
    if (!account) return;
    const holdsWork = await closeWorkspace();
    if (account.isDemo || !(holdsWork || wasEnded))
      await shelf.discard(account.workspace, signedOut);
    else await device.update(signedOut);
    state.set({ wasEnded });
    signOuts.deliver();
  }

  async function enter(route, { server = services.server.address, ...credentials }) {
    // In a browser, an old sign-out that arrived now would end the new sign-in.
    signOuts.pause();
    try {
      const session = await askForSession(
        createHttp(services, server),
        authRequest(services, route, credentials),
      );
      const { user } = session;
      const workspace = await shelf.nameFor(server, user.email);
      const tokenKey = `tokens-${services.crypto.uuid()}`;
      await leave();
      await shelf.add(workspace);
      await writeTokens(services, tokenKey, session);
      await device.update((record) => ({
        account: { workspace, server, user, tokenKey },
        lastServer: server,
        language: record.isLanguageUnsent ? record.language : (user.language ?? record.language),
        // The server has ended the sign-in whose cookie this one replaced.
        signOuts: services.server.usesCookie ? [] : record.signOuts,
      }));
    } finally {
      signOuts.resume();
    }
  }

  const askAsVisitor = async (route, { server = services.server.address, ...data }) =>
    bodyOf(await createHttp(services, server).send(authRequest(services, route, data)));

  let stopWatching = null;

  return {
    state,

    /** Reads the language and the user into the state, and opens nothing. */
    peek: () => Promise.allSettled([device.load()]),

    /** Opens what was open last time. It may be called again, also after `stop` or a failure. */
    start: () =>
      inTurn(async () => {
        await follow();
        await Promise.allSettled([shelf.removeDiscarded()]);
        stopWatching ??= services.network.subscribe(signOuts.deliver);
        signOuts.resume();
      }),

    /** Closes everything and signs nobody out. */
    stop: () =>
      inTurn(async () => {
        stopWatching?.();
        stopWatching = null;
        signOuts.pause();
        await closeWorkspace();
      }),

    signIn: (form) => step(() => enter("login", form)),

    acceptInvitation: (form) => step(() => enter("accept-invitation", form)),

    askForPasswordLink: (form) => askAsVisitor("forgot-password", form),

    /** Says whom a link's `code` is for, and uses nothing up. */
    readInvitation: (link) => askAsVisitor("invitation", link),

    enterDemo: () =>
      step(async () => {
        await leave();
        await shelf.add(DEMO.workspace);
        await device.update(() => ({ account: DEMO }));
      }),

    /** Signs out, or leaves the demo. An account's workspace stays if it holds unsent work. */
    leave: () => step(leave),

    async chooseLanguage(language) {
      state.set({ language });
      await device.update(() => ({ language, isLanguageUnsent: true }));
      state.get().workspace?.sync?.refresh();
    },
  };
}
