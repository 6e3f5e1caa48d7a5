import { once } from "node:events";
import { createServer } from "node:net";

/** The wished-for port, or the next one that is free. */
export async function freePortFrom(port) {
  const probe = createServer().listen(port);
  try {
    await once(probe, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return freePortFrom(port + 1);
    throw error;
  }
  const free = probe.address().port;
  await once(probe.close(), "close");
  return free;
}
