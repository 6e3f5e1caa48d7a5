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
  const read = async () => ({
    ...NEW_DEVICE,
    ...JSON.parse((await onStorage(() => preferences.get(KEY))) ?? "{}"),
  });

  return {
    get: () => record ?? NEW_DEVICE,

    /** Reads it afresh, as another tab may have changed it. */
    load: () => inTurn(async () => onChange((record = await read()))),

    /** Stores the fields that `change(record)` gives. */
    update: (change) =>
      inTurn(async () => {
        record ??= await read();
        const next = { ...record, ...change(record) };
        await onStorage(() => preferences.set(KEY, JSON.stringify(next)));
        record = next;
        onChange(record);
      }),
  };
}
