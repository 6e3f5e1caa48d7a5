import { DAY_MS, isHandedIn, LIMITS, Refusal } from "@oranota/domain";
import { readableReport } from "../reports/access.js";
import { amendReport } from "../reports/amend.js";
import { countDispatchesSince, insertDispatch } from "./queries.js";

/** Puts a mail into the queue, once however often it is asked, and gives the dispatch. */
export async function queueMail(services, user, reportId, mail) {
  const report = await readableReport(services.pool, user, reportId);
  if (!isHandedIn(report)) throw new Refusal("REPORT_NOT_SUBMITTED");
  const now = services.clock.now();
  const { emails, stamp } = await amendReport(services, report, async (db) => {
    if (!(await insertDispatch(db, reportId, user.id, mail, now))) return false;
    const today = await countDispatchesSince(db, user.id, new Date(now - DAY_MS));
    if (today > LIMITS.mailsPerDay) throw new Refusal("MAIL_LIMIT_REACHED");
    return true;
  });
  return { ...emails.find(({ id }) => id === mail.id), stamp };
}
