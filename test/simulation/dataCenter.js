// The real server on a database and a media folder of its own, which many runs use one after another.
import fs from "node:fs";
import path from "node:path";
import { hash } from "@node-rs/argon2";
import { buildApp } from "@oranota/server/src/app.js";
import { attachmentKey } from "@oranota/server/src/features/attachments/present.js";
import { tidyUp } from "@oranota/server/src/housekeeping.js";
import { createPool, migrate } from "@oranota/server/src/libs/database.js";
import { createMediaStore } from "@oranota/server/src/libs/mediaStore.js";
import { backUpDatabase, backUpFolder } from "../support/backup.js";
import { createThrowawayDatabase } from "../support/database.js";
import { scratchFolder } from "../support/folders.js";
import { createTurns } from "./turns.js";

export const ADDRESS = "https://reports.example.org";

const person = (role) => ({
  id: crypto.randomUUID(),
  role,
  email: `${role}@example.org`,
  password: crypto.randomUUID(),
});
export const WORKER = person("worker");
export const ADMIN = person("admin");

async function addFirm(pool) {
  await pool.query(
    "INSERT INTO organizations (name, default_language, created_at) VALUES ('Firm', 'en', now())",
  );
  for (const { id, role, email, password } of [WORKER, ADMIN]) {
    await pool.query(
      `INSERT INTO users (id, org_id, display_name, role, email, password_hash)
       SELECT $1, id, $2, $2, $3, $4 FROM organizations`,
      [id, role, email, await hash(password, { memoryCost: 8, timeCost: 1 })],
    );
  }
}

const REPORTS = `SELECT id, status, project_id AS "projectId", type, date, content,
    array(SELECT id FROM attachments WHERE report_id = r.id AND upload_state = 'uploaded') AS uploaded,
    array(SELECT message FROM dispatches WHERE report_id = r.id) AS mails
  FROM reports r ORDER BY id`;

const PROJECTS = `SELECT id, name, status,
    EXISTS (SELECT FROM assignments WHERE project_id = p.id AND user_id = $1) AS "isAssigned"
  FROM projects p ORDER BY id`;

const asArray = (query) => `array_to_json(array(SELECT found FROM (${query}) found))`;
const CONTENTS = `SELECT ${asArray(REPORTS)} AS reports, ${asArray(PROJECTS)} AS projects`;

export async function openDataCenter() {
  const database = await createThrowawayDatabase();
  const pool = createPool(database.url, { max: 3, options: "-c synchronous_commit=off" });
  const folder = scratchFolder();
  const media = createMediaStore(folder);
  const turns = createTurns(pool, media);
  await migrate(pool);
  await addFirm(pool);
  let app = null;
  let now = null;
  let runs = 0;
  const clock = { now: () => new Date(now()) };

  const build = () =>
    buildApp({
      pool: turns.pool,
      media: turns.media,
      clock,
      publicUrl: ADDRESS,
    });

  function restart() {
    turns.killStalled();
    app = null;
  }

  const backUp = async () => ({
    restoreDatabase: await backUpDatabase(pool),
    restoreMedia: backUpFolder(folder),
  });

  function bytesOnDisk(reportId, id) {
    const { root, name } = media.locate(attachmentKey(reportId, id));
    const file = path.join(root, name);
    return fs.existsSync(file) ? [fs.readFileSync(file)] : [];
  }

  const blank = await backUp();

  return {
    restart,
    killStalled: turns.killStalled,
    backUp,

    /** Starts a run, on that run's clock, with a firm that has only its two users. */
    async reset(runsClock) {
      turns.killStalled();
      await turns.endStalled();
      now = runsClock;
      await blank.restoreDatabase();
      blank.restoreMedia();
      if ((runs += 1) % 50 === 0) await pool.query("VACUUM (TRUNCATE false)");
    },

    serve: (request, trouble, onEnd) =>
      turns.take(() => (app ??= build()).inject(request), trouble, onEnd),

    /** The server's hourly round, less its unfinished files, whose age is by the real clock. */
    tidyUp: () => tidyUp({ pool, clock, media: { ...media, removePartialsBefore() {} } }),

    /** What the tables and the disk hold, read without the server's help. */
    async contents() {
      const { rows } = await pool.query(CONTENTS, [WORKER.id]);
      const reports = rows[0].reports.map(({ content, uploaded, ...row }) => ({
        ...row,
        ...content,
        files: uploaded.flatMap((id) => bytesOnDisk(row.id, id)),
      }));
      return { ...rows[0], reports };
    },

    async close() {
      await pool.end();
      await database.drop();
    },
  };
}
