import { firstRow } from "../../libs/database.js";
import { tokenHash } from "../../libs/tokens.js";
import { USER_COLUMNS } from "../users/queries.js";

export const findUserByAccessToken = (db, token, now) =>
  firstRow(
    db,
    `SELECT ${USER_COLUMNS} FROM access_tokens t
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

/** Uses a link up. Gives null if it is unknown, has expired, or belongs to a deactivated user. */
export const takePasswordLink = (db, code, now) =>
  firstRow(
    db,
    `DELETE FROM password_links l USING users u
     WHERE l.code_hash = $1 AND l.expires_at > $2 AND u.id = l.user_id AND u.active
     RETURNING l.user_id AS "userId"`,
    [tokenHash(code), now],
  );

/** Sets a password, and ends every sign-in and every link that the user had. */
export const replacePassword = (db, userId, passwordHash) =>
  db.query(
    `WITH links AS (DELETE FROM password_links WHERE user_id = $1),
          sessions AS (DELETE FROM sessions WHERE user_id = $1)
     UPDATE users SET password_hash = $2 WHERE id = $1`,
    [userId, passwordHash],
  );
