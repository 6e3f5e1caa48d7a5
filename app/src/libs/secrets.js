import * as SecureStore from "expo-secure-store";

// The default would keep a background transfer from its token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export default {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
