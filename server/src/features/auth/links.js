// Links that set a password: an "invitation", or the "reset" that answers "Forgot password".
import { DAY_MS, pickLanguage, Refusal, translator } from "@oranota/domain";
import { transaction } from "../../libs/database.js";
import { later } from "../../libs/clock.js";
import { randomToken } from "../../libs/tokens.js";
import { findUser } from "../users/queries.js";
import {
  countLinksExpiring,
  findCredentials,
  findUserByLink,
  insertPasswordLink,
  lockCredentials,
} from "./queries.js";

const LIFETIME_MS = { invitation: 7 * DAY_MS, reset: 60 * 60_000 };
// A stranger cannot flood a mailbox, nor shut its owner out: the links already sent still work.
const OPEN_RESETS = 3;

export async function createLink(db, { clock, publicUrl }, kind, userId) {
  const code = randomToken();
  await insertPasswordLink(db, userId, code, later(clock.now(), LIFETIME_MS[kind]));
  return `${publicUrl}/app/invite?code=${code}`;
}

export async function userOfLink(db, code, now) {
  const user = await findUserByLink(db, code, now);
  if (!user) throw new Refusal("LINK_INVALID");
  return user;
}

export function linkMail(kind, user, url) {
  const t = translator(pickLanguage(user.language, user.orgLanguage));
  const values = { name: user.displayName, firm: user.orgName };
  const paragraphs = [
    t("accountMail.greeting", values),
    t(`accountMail.${kind}.lead`, values),
    url,
    t(`accountMail.${kind}.note`),
  ];
  return {
    to: [user.email],
    subject: t(`accountMail.${kind}.subject`, values),
    text: paragraphs.join("\n\n"),
  };
}

/** Mails a link if the address has an active account, and otherwise does nothing. */
export async function mailResetLink(services, email) {
  const { pool, clock, mailer } = services;
  const mail = await transaction(pool, async (db) => {
    const account = await findCredentials(db, email);
    if (!account || !(await lockCredentials(db, account.id))) return null;
    const now = clock.now();
    const resets = { from: now, to: later(now, LIFETIME_MS.reset) };
    if ((await countLinksExpiring(db, account.id, resets)) >= OPEN_RESETS) return null;
    const url = await createLink(db, services, "reset", account.id);
    return linkMail("reset", await findUser(db, account.id), url);
  });
  if (mail) await mailer.send(mail);
}
