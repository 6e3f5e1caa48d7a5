/** A device's clock that moves only when told to. Like a real one's, its timers ignore `jump`. */
export function createVirtualClock(start = Date.now()) {
  const timers = new Set();
  let elapsed = 0;
  let origin = start;

  const nextBy = (end) => [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at)[0];

  return {
    now: () => origin + elapsed,

    after(milliseconds, action) {
      const timer = { at: elapsed + milliseconds, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Somebody sets the clock. */
    jump: (milliseconds) => (origin += milliseconds),

    /** Lets time pass, and awaits `settle()` after each timer that fires. */
    async advance(milliseconds, settle) {
      const end = elapsed + milliseconds;
      for (let timer = nextBy(end); timer; timer = nextBy(end)) {
        timers.delete(timer);
        elapsed = Math.max(elapsed, timer.at);
        timer.action();
        await settle?.();
      }
      elapsed = Math.max(elapsed, end);
    },
  };
}
