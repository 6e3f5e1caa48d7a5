// Hashing is slow, so it happens outside the transactions, which then check that nothing changed.
import { hash, verify } from "@node-rs/argon2";
import { Refusal } from "@oranota/domain";
import { transaction } from "../../libs/database.js";
import { randomToken } from "../../libs/tokens.js";
import { userOfLink } from "./links.js";
import { findCredentials, lockCredentials, replacePassword } from "./queries.js";
import { openSession } from "./sessions.js";

// Checked in place of a missing password, so that an unknown address is no quicker to refuse.
const decoyHash = hash(randomToken());

/** Runs `work(db, userId)` in a transaction for whoever knows the password, and refuses others. */
async function withPassword(pool, { email, password }, refusalCode, work) {
  const account = await findCredentials(pool, email);
  const matches = await verify(account?.passwordHash ?? (await decoyHash), password);
  if (!matches) throw new Refusal(refusalCode);
  return transaction(pool, async (db) => {
    const current = await lockCredentials(db, account.id);
    if (current?.passwordHash !== account.passwordHash) throw new Refusal(refusalCode);
    return work(db, account.id);
  });
}

export const signIn = ({ pool, clock }, credentials) =>
  withPassword(pool, credentials, "WRONG_CREDENTIALS", (db, userId) =>
    openSession(db, userId, clock.now()),
  );

export async function changePassword({ pool }, user, { currentPassword, password }) {
  const passwordHash = await hash(password);
  const credentials = { email: user.email, password: currentPassword };
  await withPassword(pool, credentials, "WRONG_PASSWORD", (db) =>
    replacePassword(db, user.id, passwordHash, user.sessionId),
  );
}

export async function setPasswordByLink({ pool, clock }, { code, password }) {
  const { id } = await userOfLink(pool, code, clock.now());
  const passwordHash = await hash(password);
  return transaction(pool, async (db) => {
    await lockCredentials(db, id);
    await userOfLink(db, code, clock.now());
    await replacePassword(db, id, passwordHash);
    return openSession(db, id, clock.now());
  });
}
