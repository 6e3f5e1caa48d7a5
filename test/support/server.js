import { createServer as createSocketServer } from "node:net";
import { once } from "node:events";
import { systemClock } from "@oranota/server/src/libs/clock.js";
import { createPool } from "@oranota/server/src/libs/database.js";
import { createServer } from "@oranota/server/src/server.js";
import { readSettings } from "@oranota/server/src/settings.js";
import { createThrowawayDatabase } from "./database.js";
import { scratchFolder } from "./folders.js";

export async function freePort() {
  const probe = createSocketServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/**
 * The real server, in this process, on a database and a media folder of its own. `environment` adds
 * settings; other options, such as `clock` and `webRoot`, go to `createServer`.
 */
export async function startServer({ environment, ...options } = {}) {
  const database = await createThrowawayDatabase();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = readSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    MEDIA_DIR: scratchFolder(),
    ...environment,
  });
  const app = await createServer(settings, { logger: { level: "error" }, ...options });
  await app.listen({ port, host: "127.0.0.1" });
  const pool = createPool(database.url, { max: 3 });
  return {
    ...{ app, url, pool, database, settings, clock: options.clock ?? systemClock },
    async close() {
      app.server.closeAllConnections();
      await Promise.all([app.close(), pool.end()]);
      await database.drop();
    },
  };
}
