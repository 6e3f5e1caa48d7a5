import { createQueue } from "../queue.js";
import { onStorage } from "../store/database.js";

const KEY = "device";

const NEW_DEVICE = {
  // The one that is open: { workspace, server, user, tokenKey }, or { workspace, isDemo }.
  account: null,
  // The names of the workspaces on this device, and of those still to be removed.
  workspaces: [],
  discarded: [],
  // Sign-outs that the server has yet to hear of, as { server, tokenKey }.
  signOuts: [],
  lastServer: null,
  language: null,
  isLanguageUnsent: false,
};

/** What the device remembers outside any workspace. It is one value, so it changes all at once. */
export function createDeviceRecord({ preferences }, onChange) {
  const inTurn = createQueue();
  let record = null;
  const load = async () =>
    (record ??= {
      ...NEW_DEVICE,
      ...JSON.parse((await onStorage(() => preferences.get(KEY))) ?? "{}"),
    });

  return {
    get: () => record ?? NEW_DEVICE,

    load: () => inTurn(async () => onChange(await load())),

    /** Stores the fields that `change(record)` gives. */
    update: (change) =>
      inTurn(async () => {
        const next = { ...(await load()), ...change(record) };
        await onStorage(() => preferences.set(KEY, JSON.stringify(next)));
        record = next;
        onChange(record);
      }),
  };
}
