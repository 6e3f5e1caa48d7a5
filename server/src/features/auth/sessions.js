import { DAY_MS, Refusal } from "@oranota/domain";
import { later } from "../../libs/clock.js";
import { randomToken } from "../../libs/tokens.js";
import { findUser } from "../users/queries.js";
import { insertSession, renewSession } from "./queries.js";

const ACCESS_MS = 15 * 60_000;
export const SESSION_MS = 90 * DAY_MS;

/** The refresh token stays the same: with a new one, a lost answer would sign a worker out. */
export async function refreshSession(db, refreshToken, now) {
  const accessToken = randomToken();
  const ends = { sessionEnd: later(now, SESSION_MS), accessEnd: later(now, ACCESS_MS) };
  const session = await renewSession(db, { refreshToken, accessToken, now, ...ends });
  if (!session) throw new Refusal("SESSION_ENDED");
  return { accessToken, refreshToken, user: await findUser(db, session.userId) };
}

export async function openSession(db, userId, now) {
  const refreshToken = randomToken();
  await insertSession(db, userId, refreshToken, later(now, SESSION_MS));
  return refreshSession(db, refreshToken, now);
}
