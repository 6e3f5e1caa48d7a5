import { z } from "zod";
import { createSession } from "./session/session.js";

// zod would compile its schemas with eval, which the page's security policy forbids.
z.config({ jitless: true });

const systemClock = {
  now: () => Date.now(),
  after(milliseconds, action) {
    const timer = setTimeout(action, milliseconds);
    return () => clearTimeout(timer);
  },
};

/**
 * Builds the offline core from a device's services. Nothing happens until `session.start()`.
 *
 * - `server`: `{ address, usesCookie, sendsBlobs }`. A phone's address is only the one to suggest. A
 *   browser uploads a Blob without holding up the page; a phone cannot make one from bytes.
 * - `databases`: `open(name)` gives `{ exec(sql), run(sql, values), all(sql, values), close() }`;
 *   `remove(name)`.
 * - `files(name)`: a workspace's lasting files, in one flat folder: `write(path, bytes)`,
 *   `read(path, offset?, length?)` (null for a missing file), `exists(path)`, `list()`, `remove(path)`,
 *   `removeAll()`, and `link(path, mimeType)`, which gives `{ uri, release() }` for showing or playing.
 * - `preferences`: `get(key)`, `set(key, text)`. `secrets`: the same, and `remove(key)`.
 * - `crypto`: `uuid()`, and `sha256(bytes)` in hex.
 * - `network.subscribe(listener)`: calls it with false when there is no network, else true.
 * - `lifecycle.subscribe(listener)`: calls it with "active", "inactive" or "background".
 * - `microphone`, `speaker` and `keepAwake`: see voice/voice.js.
 * - `clock` (optional): `now()` in milliseconds, and `after(milliseconds, action)`, which gives a
 *   function that cancels.
 * - `http` (optional): more settings for axios.
 *
 * Further services are passed on to the screens as they are.
 */
export function createRuntime(deviceServices) {
  const services = { clock: systemClock, ...deviceServices };
  return { services, session: createSession(services) };
}
