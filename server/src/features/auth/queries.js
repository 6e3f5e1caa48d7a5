import { firstRow } from "../../libs/database.js";
import { tokenHash } from "../../libs/tokens.js";
import { USER_COLUMNS } from "../users/queries.js";

export const findUserByAccessToken = (db, token, now) =>
  firstRow(
    db,
    `SELECT ${USER_COLUMNS}, s.id AS "sessionId" FROM access_tokens t
     JOIN sessions s ON s.id = t.session_id
     JOIN users u ON u.id = s.user_id
     JOIN organizations o ON o.id = u.org_id
     WHERE t.token_hash = $1 AND t.expires_at > $2 AND u.active`,
    [tokenHash(token), now],
  );

export const findCredentials = (db, email) =>
  firstRow(
    db,
    `SELECT id, password_hash AS "passwordHash" FROM users WHERE email = $1 AND active`,
    [email],
  );

/** Makes sign-ins, new passwords and the deactivation of one user take turns. Null if not active. */
export const lockCredentials = (db, userId) =>
  firstRow(
    db,
    `SELECT password_hash AS "passwordHash" FROM users WHERE id = $1 AND active FOR NO KEY UPDATE`,
    [userId],
  );

export const insertSession = (db, userId, refreshToken, expiresAt) =>
  db.query("INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3)", [
    userId,
    tokenHash(refreshToken),
    expiresAt,
  ]);

/** Extends a live session and adds an access token to it. Gives null if there is no such session. */
export const renewSession = (db, { refreshToken, accessToken, now, sessionEnd, accessEnd }) =>
  firstRow(
    db,
    `WITH renewed AS (
       UPDATE sessions s SET expires_at = $4 FROM users u
       WHERE s.token_hash = $1 AND s.expires_at > $3 AND u.id = s.user_id AND u.active
       RETURNING s.id, s.user_id
     ), issued AS (
       INSERT INTO access_tokens (token_hash, session_id, expires_at) SELECT $2, id, $5 FROM renewed
     )
     SELECT user_id AS "userId" FROM renewed`,
    [tokenHash(refreshToken), tokenHash(accessToken), now, sessionEnd, accessEnd],
  );

export const deleteSession = (db, refreshToken) =>
  db.query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash(refreshToken)]);

export const insertPasswordLink = (db, userId, code, expiresAt) =>
  db.query("INSERT INTO password_links (code_hash, user_id, expires_at) VALUES ($1, $2, $3)", [
    tokenHash(code),
    userId,
    expiresAt,
  ]);

export async function countLinksExpiring(db, userId, { from, to }) {
  const { count } = await firstRow(
    db,
    `SELECT count(*)::integer FROM password_links
     WHERE user_id = $1 AND expires_at > $2 AND expires_at <= $3`,
    [userId, from, to],
  );
  return count;
}

/** Gives null if the link is unknown, has expired, or belongs to a deactivated user. */
export const findUserByLink = (db, code, now) =>
  firstRow(
    db,
    `SELECT ${USER_COLUMNS} FROM password_links l
     JOIN users u ON u.id = l.user_id
     JOIN organizations o ON o.id = u.org_id
     WHERE l.code_hash = $1 AND l.expires_at > $2 AND u.active`,
    [tokenHash(code), now],
  );

/** Ends every link and every sign-in of a user, but for the one session that is to be kept. */
export const revokeAccess = (db, userId, keptSessionId = null) =>
  db.query(
    `WITH links AS (DELETE FROM password_links WHERE user_id = $1)
     DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2`,
    [userId, keptSessionId],
  );

export async function replacePassword(db, userId, passwordHash, keptSessionId) {
  await db.query("UPDATE users SET password_hash = $2 WHERE id = $1", [userId, passwordHash]);
  await revokeAccess(db, userId, keptSessionId);
}

export async function deleteExpiredAccess(db, now) {
  await db.query("DELETE FROM password_links WHERE expires_at <= $1", [now]);
  await db.query("DELETE FROM access_tokens WHERE expires_at <= $1", [now]);
  await db.query("DELETE FROM sessions WHERE expires_at <= $1", [now]);
}
