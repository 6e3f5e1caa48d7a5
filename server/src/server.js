import { buildApp } from "./app.js";
import { startMailSender } from "./features/mail/sender.js";
import { createPool, migrate } from "./libs/database.js";
import { createMailer } from "./libs/mailer.js";
import { createMediaStore } from "./libs/mediaStore.js";

export const systemClock = { now: () => new Date() };

/** Migrates the database and builds the whole server from its settings. Closing it ends it all. */
export async function createServer(settings, { clock = systemClock, ...options } = {}) {
  const pool = createPool(settings.databaseUrl);
  const media = createMediaStore(settings.mediaDir);
  try {
    await Promise.all([migrate(pool), media.check()]);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const { publicUrl, trustProxy } = settings;
  const services = { pool, media, mailer: createMailer(settings), clock, publicUrl };
  const app = buildApp({ ...services, trustProxy, ...options });
  const mailSender = startMailSender(services, app.log);
  return app.addHook("onClose", async () => {
    await mailSender.stop();
    await pool.end();
  });
}
