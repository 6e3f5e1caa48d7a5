import { firstRow } from "../../libs/database.js";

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
