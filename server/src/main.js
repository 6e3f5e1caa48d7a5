import { fileURLToPath } from "node:url";
import { createServer } from "./server.js";
import { readSettings } from "./settings.js";

const webRoot = fileURLToPath(new URL("../../app/dist", import.meta.url));

try {
  const settings = readSettings(process.env);
  const app = await createServer(settings, { webRoot, logger: true });
  await app.listen({ port: settings.port, host: settings.host });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
} catch (error) {
  console.error(`Oranota cannot start.\n${error.message || error.code}`);
  process.exit(1);
}
