import { setImmediate as promisesSettled } from "node:timers/promises";

/**
 * The virtual clock. Timers, requests, answers and the users' actions are all events of one queue.
 * A device waits for nothing else, so once the pending promises have run, it has done all that it can.
 */
export function createScheduler() {
  const events = [];
  let elapsed = 0;
  let count = 0;
  let start = Date.parse("2027-03-04T07:00:00Z");

  return {
    elapsed: () => elapsed,
    now: () => start + elapsed,
    /** The number of the present event, which orders what happens in the same millisecond. */
    tick: () => count,

    /** Moves the date on without running any timer, as when all devices sleep. */
    leap: (milliseconds) => void (start += milliseconds),

    after(milliseconds, action) {
      const event = { at: elapsed + Math.max(0, milliseconds), action };
      events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
      return () => void (events.includes(event) && events.splice(events.indexOf(event), 1));
    },

    /** Runs the next event. False if there is none. */
    async advance() {
      const event = events.shift();
      if (!event) return false;
      elapsed = event.at;
      count += 1;
      await event.action();
      await promisesSettled();
      return true;
    },
  };
}
