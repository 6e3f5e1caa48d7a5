import { hash, verify } from "@node-rs/argon2";
import { DAY_MS, Refusal } from "@oranota/domain";
import { transaction } from "../../libs/database.js";
import { later, randomToken } from "../../libs/tokens.js";
import { findUser } from "../users/queries.js";
import {
  findCredentials,
  insertSession,
  renewSession,
  replacePassword,
  takePasswordLink,
} from "./queries.js";

const ACCESS_MS = 15 * 60_000;
export const SESSION_MS = 90 * DAY_MS;

// Checked in place of a missing password, so that an unknown address is no quicker to refuse.
const decoyHash = hash(randomToken());

/** The refresh token stays the same: with a new one, a lost answer would sign a worker out. */
export async function refreshSession(db, refreshToken, now) {
  const accessToken = randomToken();
  const ends = { sessionEnd: later(now, SESSION_MS), accessEnd: later(now, ACCESS_MS) };
  const session = await renewSession(db, { refreshToken, accessToken, now, ...ends });
  if (!session) throw new Refusal("SESSION_ENDED");
  return { accessToken, refreshToken, user: await findUser(db, session.userId) };
}

async function openSession(db, userId, now) {
  const refreshToken = randomToken();
  await insertSession(db, userId, refreshToken, later(now, SESSION_MS));
  return refreshSession(db, refreshToken, now);
}

export async function signIn({ pool, clock }, { email, password }) {
  const account = await findCredentials(pool, email);
  const matches = await verify(account?.passwordHash ?? (await decoyHash), password);
  if (!matches) throw new Refusal("WRONG_CREDENTIALS");
  return transaction(pool, (db) => openSession(db, account.id, clock.now()));
}

export async function acceptInvitation({ pool, clock }, { code, password }) {
  return transaction(pool, async (db) => {
    const link = await takePasswordLink(db, code, clock.now());
    if (!link) throw new Refusal("LINK_INVALID");
    await replacePassword(db, link.userId, await hash(password));
    return openSession(db, link.userId, clock.now());
  });
}
