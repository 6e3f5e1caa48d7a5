import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { freePortFrom } from "./ports.js";

const CLI = fileURLToPath(import.meta.resolve("expo/bin/cli"));
const PROJECT = fileURLToPath(new URL("../app", import.meta.url));
// Without these Expo asks the internet for versions and for its debugger.
const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export const choosePort = () => freePortFrom(Number(process.env.PORT || 8081));

const phoneAddresses = (port) =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => ["Phone", `exp://${address}:${port}  (in Expo Go, on the same network)`]);

const answers = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

/**
 * Serves the app and `api`, a Fastify instance, at one port. Prints the addresses and the
 * `[label, text]` of `notes` once they work, and lasts as long as Expo does.
 */
export async function serveWithExpo({ api, port, notes }, atEnd) {
  await api.listen({ host: "127.0.0.1", port: 0 });
  atEnd(() => api.close());

  const expo = spawn(process.execPath, [CLI, "start", "--port", port, PROJECT], {
    stdio: "inherit",
    env: { ...OFFLINE, ...process.env, ORANOTA_API_PORT: api.server.address().port },
  });
  const exit = once(expo, "exit");
  atEnd(() => expo.kill() && exit);

  const isRunning = () => expo.exitCode === null && expo.signalCode === null;
  while (isRunning() && !(await answers(`http://127.0.0.1:${port}/status`))) await setTimeout(200);
  if (isRunning()) {
    const browser = `http://localhost:${port}  (the first visit builds the app, which can take a minute)`;
    const lines = [["Browser", browser], ...phoneAddresses(port), ...notes];
    console.log("\nOranota is running. Ctrl-C ends it.\n");
    console.log(lines.map(([label, text]) => `  ${label.padEnd(10)}${text}\n`).join(""));
  }
  const [exitCode] = await exit;
  if (exitCode) throw new Error("Expo has stopped.");
}
