const INITIAL = `
CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL);

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  -- A withdrawn project stays, hidden and without contacts or documents, while a report names it.
  visible INTEGER NOT NULL,
  made_here INTEGER NOT NULL DEFAULT 0,
  unsent INTEGER NOT NULL DEFAULT 0,
  data TEXT NOT NULL
);
CREATE INDEX projects_unsent ON projects (id) WHERE unsent;

CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  created_at INTEGER NOT NULL,
  touched INTEGER NOT NULL DEFAULT 0,
  -- Or 'deleted': a tombstone has no content, and stays so that a restored server is told again.
  status TEXT NOT NULL DEFAULT 'draft',
  project_id TEXT,
  type TEXT,
  date TEXT,
  total_minutes INTEGER,
  -- The content has changed since the last id in history was made.
  edited INTEGER NOT NULL DEFAULT 0,
  -- The server has yet to confirm this content.
  unsent INTEGER NOT NULL DEFAULT 0,
  last_sent_at INTEGER,
  -- The server's name for the last state that a pull has shown.
  stamp TEXT,
  -- The answer to a write has told of another state since.
  unverified INTEGER NOT NULL DEFAULT 0,
  received_at TEXT,
  -- The project's name, number, customer and address, as the server keeps them for this report.
  names TEXT,
  -- The server's version, while it conflicts with this one.
  rival TEXT,
  history TEXT NOT NULL DEFAULT '[]',
  content TEXT
);
CREATE INDEX reports_newest ON reports (date DESC, created_at DESC, status);
CREATE INDEX reports_of_project ON reports (project_id, date DESC, created_at DESC);
CREATE INDEX reports_unsent ON reports (created_at) WHERE unsent;
CREATE INDEX reports_unverified ON reports (id) WHERE unverified;
CREATE INDEX reports_untouched ON reports (created_at) WHERE touched = 0;

CREATE TABLE files (
  report_id TEXT NOT NULL REFERENCES reports,
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  mime_type TEXT,
  -- Within the workspace's folder, whose own place changes. Null while the bytes are not here.
  path TEXT,
  -- The report on this device lists it.
  listed INTEGER NOT NULL DEFAULT 1,
  -- A version that lists it has left this device.
  announced INTEGER NOT NULL DEFAULT 0,
  -- pending, uploaded or failed (given up). Null while the server's version does not list it.
  server_state TEXT,
  received_bytes INTEGER NOT NULL DEFAULT 0,
  given_up INTEGER NOT NULL DEFAULT 0,
  -- Since when, by the server's clock, the bytes are only here as a spare.
  spare_since INTEGER,
  PRIMARY KEY (report_id, id)
);
CREATE INDEX files_unsent ON files (report_id) WHERE server_state IS NOT 'uploaded';
CREATE INDEX files_held ON files (path) WHERE path IS NOT NULL;

-- Recorded stretches that are not yet a voice note. They outlive their report, so it is no foreign key.
CREATE TABLE segments (
  name TEXT PRIMARY KEY,
  take_id TEXT NOT NULL,
  report_id TEXT NOT NULL,
  -- What the recorder's clock and meter have shown so far.
  seconds REAL NOT NULL DEFAULT 0,
  levels TEXT NOT NULL DEFAULT '[]'
);

CREATE TABLE mails (
  report_id TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
  id TEXT NOT NULL,
  unsent INTEGER NOT NULL,
  data TEXT NOT NULL,
  PRIMARY KEY (report_id, id)
);
CREATE INDEX mails_unsent ON mails (report_id) WHERE unsent;

-- All that the server has yet to confirm. As it is derived, it cannot disagree with the rows.
CREATE VIEW outbox (item, stage, place, kind, report_id, id, ready, paused_since) AS
  SELECT id, 1, 0, 'project', NULL, id, 1, NULL FROM projects WHERE unsent
  UNION ALL
  SELECT id, 2, created_at, iif(status = 'deleted', 'deletion', 'report'), id, id,
    status = 'deleted' OR (project_id IS NOT NULL AND date IS NOT NULL
      AND project_id NOT IN (SELECT id FROM projects WHERE unsent)),
    iif(status = 'draft' AND edited, last_sent_at, NULL)
  FROM reports WHERE unsent
  UNION ALL
  SELECT f.report_id || '/' || f.id, 3, iif(f.kind = 'signature', 0, r.created_at), f.kind,
    f.report_id, f.id, f.server_state IS NOT NULL AND (f.path IS NOT NULL OR f.given_up), NULL
  FROM files f CROSS JOIN reports r ON r.id = f.report_id
  WHERE f.server_state IS NOT 'uploaded'
    AND (f.listed OR (r.rival IS NOT NULL AND f.server_state IS NOT NULL))
    AND (f.server_state IS NOT 'failed' OR (f.path IS NOT NULL AND NOT f.given_up))
  UNION ALL
  SELECT m.report_id || '/' || m.id, 4, m.rowid, 'mail', m.report_id, m.id, NOT r.unsent, NULL
  FROM mails m CROSS JOIN reports r ON r.id = m.report_id WHERE m.unsent;

-- Why an item of the outbox did not go through.
CREATE TABLE setbacks (
  item TEXT PRIMARY KEY,
  code TEXT NOT NULL,
  attempts INTEGER NOT NULL,
  since INTEGER NOT NULL,
  -- Null once it is no longer tried by the clock: it then shows as failed.
  wait_ms INTEGER,
  -- The reason will not pass by itself, so only the user starts it again.
  refused INTEGER NOT NULL
);

-- Fetched files that belong to no report of this account: documents, and the office's media.
CREATE TABLE downloads (url TEXT PRIMARY KEY, path TEXT NOT NULL, project_id TEXT, spare_since INTEGER);

-- The last answers to the office's questions, to show while offline.
CREATE TABLE office_pages (key TEXT PRIMARY KEY, fetched_at INTEGER NOT NULL, answer TEXT NOT NULL);

-- What happened while the user was not looking, until they have read it.
CREATE TABLE notices (id INTEGER PRIMARY KEY AUTOINCREMENT, text_key TEXT NOT NULL, report_id TEXT);
`;

export const MIGRATIONS = [INITIAL];

/** Each step commits together with its number, so a kill in the middle leaves the old state whole. */
export async function migrate(db, migrations) {
  const { user_version: done } = await db.first("PRAGMA user_version");
  for (const [index, sql] of migrations.entries()) {
    if (index >= done)
      await db.write((tx) => tx.exec(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
}
