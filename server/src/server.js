import { buildApp } from "./app.js";
import { startMailSender } from "./features/mail/sender.js";
import { startHousekeeping } from "./housekeeping.js";
import { systemClock } from "./libs/clock.js";
import { createPool, migrate } from "./libs/database.js";
import { createMailer } from "./libs/mailer.js";
import { createMediaStore } from "./libs/mediaStore.js";
import { blame } from "./settings.js";

/** Migrates the database and builds the whole server from its settings. Closing it ends it all. */
export async function createServer(settings, { clock = systemClock, ...options } = {}) {
  const pool = createPool(settings.databaseUrl);
  const media = createMediaStore(settings.mediaDir);
  try {
    await Promise.all([
      migrate(pool).catch(blame("DATABASE_URL")),
      media.check().catch(blame("MEDIA_DIR")),
    ]);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const { publicUrl, trustProxy } = settings;
  const services = { pool, media, mailer: createMailer(settings), clock, publicUrl };
  const app = buildApp({ ...services, trustProxy, ...options });
  const mailSender = startMailSender(services, app.log);
  const housekeeping = startHousekeeping(services, app.log);
  return app.addHook("onClose", async () => {
    await Promise.all([mailSender.stop(), housekeeping.stop()]);
    await pool.end();
  });
}
