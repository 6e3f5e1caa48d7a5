import Storage from "expo-sqlite/kv-store";

export default {
  get: (key) => Storage.getItemAsync(key),
  set: (key, text) => Storage.setItemAsync(key, text),
};
