// A browser has no secure store. The access token stays in memory, and the refresh token in a cookie
// that scripts cannot read.
const memory = new Map();

export default {
  get: async (key) => memory.get(key),
  set: async (key, text) => void memory.set(key, text),
  remove: async (key) => void memory.delete(key),
};
