// Sends what waits in `dispatches`, one mail at a time. Any number of servers may do so at once.
import { setTimeout as sleep } from "node:timers/promises";
import { later } from "../../libs/clock.js";
import { printedFiles } from "../print/pictures.js";
import { amendReport } from "../reports/amend.js";
import { presentReport } from "../reports/present.js";
import { findReport } from "../reports/queries.js";
import { composeLetter } from "./letter.js";
import { outcomeOf, unserved } from "./outcome.js";
import { claimDispatch, extendClaim, recordOutcome, undoClaim } from "./queries.js";

// Asking is one look at a small index, and finds what another server queued or left as well.
const POLL_MS = 500;
const AFTER_ERROR_MS = 3000;
export const CLAIM_MS = 60_000;

/** Starts sending. `stop()` resolves once the mail in hand, if any, is finished. */
export function startMailSender(services, log) {
  const { pool, mailer, clock } = services;
  const stopping = new AbortController();
  const { signal } = stopping;
  const pause = (milliseconds) => sleep(milliseconds, null, { signal }).catch(() => {});
  const claimEnd = () => later(clock.now(), CLAIM_MS);
  const warn = (error) => log.warn(error, "Trouble with sending a report by e-mail");

  async function handOver(report, dispatch) {
    try {
      const letter = await composeLetter(services, report, dispatch);
      const envelope = { from: mailer.from, to: unserved(dispatch) };
      const { accepted, rejectedErrors = [] } = await mailer.send({ ...letter, envelope });
      return { accepted, errors: rejectedErrors };
    } catch (error) {
      warn(error);
      return { accepted: [], errors: error.rejectedErrors ?? [error] };
    }
  }

  /** Waits out a database that is away: a mail that went out unrecorded would go out again. */
  async function record(report, dispatch, outcome) {
    const isNews = async (db) =>
      (await recordOutcome(db, dispatch, outcome)) && outcome.state !== "queued";
    for (;;) {
      try {
        return await amendReport(services, report, isNews);
      } catch (error) {
        if (signal.aborted) throw error;
        warn(error);
        await pause(AFTER_ERROR_MS);
      }
    }
  }

  async function send(dispatch) {
    const report = await presentReport(services, await findReport(pool, dispatch.reportId));
    // The disk has lost a file, and has just said so. The worker's device will send it again.
    if (printedFiles(report).some(({ uploadState }) => uploadState === "pending"))
      return undoClaim(pool, dispatch, clock.now());
    const result = await handOver(report, dispatch);
    return record(report, dispatch, outcomeOf(dispatch, result, clock.now()));
  }

  async function sendNext() {
    const dispatch = await claimDispatch(pool, clock.now(), claimEnd());
    if (!dispatch) return pause(POLL_MS);
    const extend = () => extendClaim(pool, dispatch, claimEnd()).catch(warn);
    const heartbeat = setInterval(extend, CLAIM_MS / 4);
    return send(dispatch).finally(() => clearInterval(heartbeat));
  }

  async function run() {
    while (!signal.aborted) {
      try {
        await sendNext();
      } catch (error) {
        warn(error);
        await pause(AFTER_ERROR_MS);
      }
    }
  }

  const running = run();
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
