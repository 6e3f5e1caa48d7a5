import { createDatabase, onStorage } from "./database.js";
import { createDownloads } from "./downloads.js";
import { createExchange } from "./exchange.js";
import { createFolder } from "./folder.js";
import { createMails } from "./mails.js";
import { createMeta } from "./meta.js";
import { migrate, MIGRATIONS } from "./migrations.js";
import { createNotices } from "./notices.js";
import { createOfficePages } from "./officePages.js";
import { createOutbox } from "./outbox.js";
import { createProjects } from "./projects.js";
import { createRefusals } from "./refusals.js";
import { createReportChanges } from "./reportChanges.js";
import { createReportViews } from "./reportViews.js";
import { createTakes } from "./takes.js";

// expo-sqlite sets none of these. A browser has no WAL and keeps its rollback journal.
const PRAGMAS =
  "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000";

/**
 * Opens a workspace's database and files. Commits announce the subjects "reports" (with their files,
 * mails and transfer), "projects" and "notices", and "outbox" when there may be more to send.
 */
export async function openStore(services, name, { isLocalOnly = false } = {}) {
  const { databases, clock, crypto, migrations = MIGRATIONS } = services;
  const connection = await onStorage(() => databases.open(name));
  const db = createDatabase(connection);
  const files = services.files(name);
  const folder = createFolder({ db, files, crypto });
  try {
    await onStorage(() => connection.exec(PRAGMAS));
    await migrate(db, migrations);
  } catch (error) {
    await Promise.allSettled([db.close()]);
    throw error;
  }
  // Strays only take room, which is no reason to keep anybody from their reports.
  await Promise.allSettled([folder.sweep()]);

  const parts = { db, folder, clock, crypto, isLocalOnly };
  return {
    db,
    files,
    reports: { ...createReportViews(parts), ...createReportChanges(parts) },
    takes: createTakes({ db, files }),
    projects: createProjects(parts),
    mails: createMails(parts),
    outbox: createOutbox(parts),
    exchange: createExchange(parts),
    refusals: createRefusals(parts),
    downloads: createDownloads(parts),
    officePages: createOfficePages(parts),
    notices: createNotices(parts),
    meta: createMeta(parts),
  };
}
