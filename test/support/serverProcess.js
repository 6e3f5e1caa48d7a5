import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { createPool } from "@oranota/server/src/libs/database.js";
import { systemClock } from "@oranota/server/src/libs/clock.js";
import { createThrowawayDatabase } from "./database.js";
import { scratchFolder } from "./folders.js";
import { freePort } from "./server.js";

const MAIN = fileURLToPath(import.meta.resolve("@oranota/server/src/main.js"));

/** The server as `npm start` runs it, in a process of its own that can be killed and started again. */
export async function startServerProcess({ environment } = {}) {
  const database = await createThrowawayDatabase();
  const pool = createPool(database.url, { max: 3 });
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    HOST: "127.0.0.1",
    PORT: port,
    MEDIA_DIR: scratchFolder(),
    SMTP_URL: "",
    ...environment,
  };
  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  let child;
  let exited;

  async function start() {
    child = spawn(process.execPath, [MAIN], { env, stdio: ["ignore", "ignore", "inherit"] });
    exited = once(child, "exit");
    while (!(await isHealthy())) {
      if (child.exitCode !== null) throw new Error("The server did not start.");
      await sleep(50);
    }
  }

  async function kill(signal = "SIGKILL") {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  await start();
  return {
    ...{ url, port, pool, database, clock: systemClock, start, kill, pid: () => child.pid },
    async close() {
      await Promise.all([kill(), pool.end()]);
      await database.drop();
    },
  };
}
