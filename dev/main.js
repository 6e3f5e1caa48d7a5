import { homedir } from "node:os";
import path from "node:path";
import { createServer } from "@oranota/server/src/server.js";
import { readSettings } from "@oranota/server/src/settings.js";
import { databaseName, prepareDatabase } from "./lib/database.js";
import { choosePort, serveWithExpo } from "./lib/expo.js";
import { startMailInbox } from "./lib/mailInbox.js";
import { run } from "./lib/run.js";
import { FITTERS, NEWCOMER, OFFICE, PASSWORD } from "./logins.js";
import { provideSampleFirm } from "./sampleFirm/provide.js";

const LOGINS = [
  ["Office", OFFICE.email],
  ["Fitter", FITTERS[0].email],
  ["Fitter", `${NEWCOMER.email}  (no reports yet)`],
  ["Password", PASSWORD],
];

await run(async (atEnd) => {
  const databaseUrl = process.env.DATABASE_URL || "postgres://localhost/oranota_dev";
  const port = await choosePort();
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://localhost:${port}`,
    // The database outlasts this checkout and may serve others, so its files must too.
    MEDIA_DIR: process.env.MEDIA_DIR || path.join(homedir(), ".oranota", databaseName(databaseUrl)),
  });
  await prepareDatabase(databaseUrl);
  const hasSampleFirm = await provideSampleFirm(settings);

  const { smtpUrl, ...inbox } = await startMailInbox();
  atEnd(inbox.stop);
  const api = await createServer({ ...settings, smtpUrl }, { logger: { level: "warn" } });
  const notes = [["Mail", inbox.url], ...(hasSampleFirm ? LOGINS : [])];
  await serveWithExpo({ api, port, notes }, atEnd);
});
