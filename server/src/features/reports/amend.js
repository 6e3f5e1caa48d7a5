import { addStep, writeToFeed } from "../../libs/feed.js";
import { findReport, moveReportToStep } from "./queries.js";

/**
 * Changes what the server adds to a report (a review, a file's or a mail's state) so that its
 * worker's devices pull it. `work(db)` says whether it changed anything. Gives the report's new row.
 */
export const amendReport = ({ pool, clock }, { id, userId }, work) =>
  writeToFeed(pool, userId, async (db) => {
    if (await work(db)) {
      await moveReportToStep(db, id, await addStep(db, userId, clock.now()), clock.now());
    }
    return findReport(db, id);
  });
