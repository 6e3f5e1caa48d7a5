import { fileURLToPath } from "node:url";
import { createServer } from "./server.js";
import { readSettings } from "./settings.js";

// A mail server that stalls could otherwise hold up the stop for minutes.
const STOP_LIMIT_MS = 25_000;

const webRoot = fileURLToPath(new URL("../../app/dist", import.meta.url));

function stop(app) {
  setTimeout(() => process.exit(1), STOP_LIMIT_MS);
  app.close().then(() => process.exit(0));
}

try {
  const settings = readSettings(process.env);
  const app = await createServer(settings, { webRoot, logger: true });
  // Under npm one Ctrl-C arrives twice, and the second must not cut the stop short.
  new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve)).then(() =>
    stop(app),
  );
  await app.listen({ port: settings.port, host: settings.host });
} catch (error) {
  console.error(`Oranota cannot start.\n${error.message || error.code}`);
  process.exit(1);
}
