import { firstRow, rows } from "../../libs/database.js";

/** A user as the API shows them, from `users u` joined to `organizations o`. */
export const USER_COLUMNS = `u.id, u.org_id AS "orgId", u.display_name AS "displayName", u.email, u.role,
  u.language, u.active, u.password_hash IS NULL AS invited,
  o.name AS "orgName", o.default_language AS "orgLanguage"`;

export const findUser = (db, id) =>
  firstRow(
    db,
    `SELECT ${USER_COLUMNS} FROM users u JOIN organizations o ON o.id = u.org_id WHERE u.id = $1`,
    [id],
  );

export const insertOrganization = (db, { name, language }, now) =>
  firstRow(
    db,
    "INSERT INTO organizations (name, default_language, created_at) VALUES ($1, $2, $3) RETURNING id",
    [name, language, now],
  );

/** Gives null if the address has an account already. */
export const insertUser = (db, orgId, { email, displayName, role }) =>
  firstRow(
    db,
    `INSERT INTO users (org_id, email, display_name, role) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [orgId, email, displayName, role],
  );

export const listUsers = (db, orgId) =>
  rows(
    db,
    `SELECT ${USER_COLUMNS} FROM users u JOIN organizations o ON o.id = u.org_id
     WHERE u.org_id = $1 ORDER BY u.email`,
    [orgId],
  );

/** Changes the fields that are given. False if the firm has no such user. */
export async function updateUser(db, orgId, id, { displayName, language, role, active }) {
  const { rowCount } = await db.query(
    `UPDATE users SET display_name = coalesce($3, display_name), language = coalesce($4, language),
       role = coalesce($5, role), active = coalesce($6, active)
     WHERE org_id = $1 AND id = $2`,
    [orgId, id, displayName, language, role, active],
  );
  return rowCount > 0;
}

export const lockOrganization = (db, id) =>
  db.query("SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE", [id]);

/** An admin who is only invited does not count: the invitation may never be accepted. */
export async function hasAdmin(db, orgId) {
  const { rowCount } = await db.query(
    "SELECT FROM users WHERE org_id = $1 AND role = 'admin' AND active AND password_hash IS NOT NULL",
    [orgId],
  );
  return rowCount > 0;
}

/** Gives null if the address has no account. */
export const makeActiveAdmin = (db, email) =>
  firstRow(db, "UPDATE users SET role = 'admin', active = true WHERE email = $1 RETURNING id", [
    email,
  ]);
