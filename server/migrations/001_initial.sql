-- Up Migration

CREATE DOMAIN language_code AS text CHECK (VALUE IN ('de', 'en', 'fr', 'it', 'es', 'pl'));

CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  default_language language_code NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  display_name text NOT NULL CHECK (display_name <> ''),
  email text NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('worker', 'admin')),
  -- Null until the user chooses one.
  language language_code,
  active boolean NOT NULL DEFAULT true,
  -- Null until the invitation is accepted.
  password_hash text
);
CREATE INDEX ON users (org_id);

-- A link that sets a password: an invitation, or the answer to "Forgot password".
CREATE TABLE password_links (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_links (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (session_id);

-- One row for each change that devices pull. See libs/feed.js.
CREATE TABLE feed_steps (
  feed_id uuid NOT NULL,
  position integer NOT NULL,
  stamp text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (feed_id, position)
);

CREATE TABLE projects (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  number text,
  customer_name text,
  address text,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  -- Name, number, customer and address without case and accents, to search and to sort by.
  search_text text COLLATE "C" NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'archived')),
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  feed_position integer NOT NULL,
  UNIQUE (org_id, id)
);
CREATE INDEX ON projects (org_id, feed_position);
CREATE INDEX ON projects (org_id, search_text, id);

CREATE TABLE assignments (
  project_id uuid NOT NULL REFERENCES projects,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON assignments (user_id);

CREATE TABLE contacts (
  project_id uuid NOT NULL REFERENCES projects,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  role text NOT NULL,
  phone text NOT NULL,
  email text NOT NULL,
  PRIMARY KEY (project_id, id)
);

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  title text NOT NULL CHECK (title <> ''),
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  uploaded_at timestamptz NOT NULL
);
CREATE INDEX ON documents (project_id);

-- A deleted report stays as a tombstone: status 'deleted', its history, and no content.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('draft', 'signed', 'submitted', 'reviewed', 'deleted')),
  history text[] NOT NULL CHECK (cardinality(history) > 0),
  feed_position integer NOT NULL,
  stamp text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  project_id uuid,
  type text CHECK (type IN ('worktime', 'assembly')),
  date date,
  total_minutes integer CHECK (total_minutes >= 0),
  -- description, submittedAt, entries, materials, attachments and signature, as the device sent them.
  content jsonb,
  received_at timestamptz,
  -- projectName, projectNumber, customerName, address and workerName, as they were at received_at.
  names jsonb,
  FOREIGN KEY (org_id, project_id) REFERENCES projects (org_id, id),
  CHECK (
    num_nulls(project_id, type, date, total_minutes, content, names)
      = CASE status WHEN 'deleted' THEN 6 ELSE 0 END
  ),
  CHECK ((received_at IS NOT NULL) = (status IN ('submitted', 'reviewed')))
);
CREATE INDEX ON reports (user_id, feed_position);
CREATE INDEX ON reports (user_id, received_at) WHERE status <> 'deleted';
-- The office's order, under each of its filters. The first also holds all that its sums need.
CREATE INDEX ON reports (org_id, date, created_at, id)
  INCLUDE (user_id, project_id, status, type, total_minutes) WHERE received_at IS NOT NULL;
CREATE INDEX ON reports (org_id, status, date, created_at, id) WHERE received_at IS NOT NULL;
CREATE INDEX ON reports (user_id, date, created_at, id) WHERE received_at IS NOT NULL;
CREATE INDEX ON reports (project_id, date, created_at, id) WHERE received_at IS NOT NULL;

CREATE TABLE attachments (
  report_id uuid NOT NULL REFERENCES reports,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('signature', 'photo', 'voice')),
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  sha256 text NOT NULL,
  -- 'failed' means that the worker gave the file up.
  upload_state text NOT NULL DEFAULT 'pending' CHECK (upload_state IN ('pending', 'uploaded', 'failed')),
  mime_type text,
  uploaded_at timestamptz,
  -- A file that its draft dropped is kept for a while: another device may yet submit a version with it.
  unlisted_at timestamptz,
  PRIMARY KEY (report_id, id),
  CHECK ((upload_state = 'uploaded') = (uploaded_at IS NOT NULL))
);
CREATE INDEX ON attachments (user_id, uploaded_at) WHERE uploaded_at IS NOT NULL;
CREATE INDEX ON attachments (unlisted_at) WHERE unlisted_at IS NOT NULL;

CREATE TABLE dispatches (
  report_id uuid NOT NULL REFERENCES reports,
  id uuid NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  recipients text[] NOT NULL CHECK (cardinality(recipients) BETWEEN 1 AND 10),
  message text NOT NULL,
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sent', 'failed')),
  error_code text,
  error text,
  refused_recipients text[] NOT NULL DEFAULT '{}',
  -- Those for whom the mail server has taken it. A further attempt leaves them out.
  served_recipients text[] NOT NULL DEFAULT '{}',
  attempts integer NOT NULL DEFAULT 0,
  -- When a sender may next take it. Taking it moves this ahead, so a dead sender's claim expires.
  due_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (report_id, id)
);
CREATE INDEX ON dispatches (due_at) WHERE state = 'queued';
CREATE INDEX ON dispatches (sender_id, created_at);
