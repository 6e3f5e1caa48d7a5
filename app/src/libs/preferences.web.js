import { browserStorage, writeDurably } from "./browserStorage";

export default {
  get: async (key) => (await browserStorage()).get("preferences", key),
  set: (key, text) => writeDurably("preferences", (store) => store.put(text, key)),
};
