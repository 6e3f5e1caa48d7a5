import { configureStore, createSlice } from "@reduxjs/toolkit";

const mirror = createSlice({
  name: "client",
  initialState: { account: null, connection: null },
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
});

/** The state of an open workspace's long-running work, by its name in the store. */
const WORKSPACE_STATES = {
  connection: (workspace) => workspace.sync?.state,
  recording: ({ voice }) => voice.recorder.state,
  takeFailures: ({ voice }) => voice.failures,
};

/** A store that mirrors the client's state for the screens. It holds no token. */
export default function createMirrorStore({ session }) {
  const store = configureStore({ reducer: mirror.reducer });
  const publish = (name, value) => store.dispatch(mirror.actions.changed({ [name]: value }));
  let followed = null;
  let subscriptions = [];

  function follow({ workspace, ...account }) {
    if (workspace && workspace !== followed) {
      followed = workspace;
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
      subscriptions = Object.entries(WORKSPACE_STATES).map(([name, stateOf]) => {
        publish(name, stateOf(workspace)?.get() ?? null);
        return stateOf(workspace)?.subscribe((value) => publish(name, value));
      });
    }
    publish("account", {
      ...account,
      isDemo: Boolean(workspace?.isDemo),
      isAdmin: account.user?.role === "admin",
    });
  }

  follow(session.state.get());
  session.state.subscribe(follow);
  return store;
}
