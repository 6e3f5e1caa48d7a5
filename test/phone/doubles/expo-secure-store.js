import { later } from "../system";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = {
  entries: new Map(),
  /** "unlocked"; "locked"; or "restarted", when it has not been unlocked since. */
  state: "unlocked",
};

beforeEach(() => Object.assign(keychain, { entries: new Map(), state: "unlocked" }));

async function reach(key, { keychainAccessible } = {}) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
  await later();
  // An entry keeps the accessibility of its first write.
  const entry = keychain.entries.get(key) ?? { keychainAccessible, value: null };
  const isOpenWhenLocked = entry.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (keychain.state === "restarted" || (keychain.state === "locked" && !isOpenWhenLocked))
    throw new Error("User interaction is not allowed.");
  return entry;
}

export const getItemAsync = async (key, options) => (await reach(key, options)).value;

export async function setItemAsync(key, value, options) {
  if (typeof value !== "string" || value.length > 2048) throw new Error("Invalid value");
  keychain.entries.set(key, { ...(await reach(key, options)), value });
}

export async function deleteItemAsync(key, options) {
  await reach(key, options);
  keychain.entries.delete(key);
}
