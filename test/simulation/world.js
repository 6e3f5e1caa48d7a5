import { createDevice } from "./device.js";
import { watchDevice } from "./deviceChecks.js";
import { createRandom } from "./random.js";
import { createRecord } from "./record.js";
import { createScheduler } from "./scheduler.js";

export const CALM = { faultRate: 0 };

/** Adds to `counts[group][name]`. */
export function addCount(counts, group, name, amount = 1) {
  counts[group] ??= {};
  counts[group][name] = (counts[group][name] ?? 0) + amount;
}

/** All that the parts of one run share. */
export function createWorld(dataCenter, seed) {
  const scheduler = createScheduler();
  const random = createRandom(seed);
  const labels = new Map();
  const lines = [];
  let texts = 0;

  const world = {
    ...{ dataCenter, scheduler, random },
    record: createRecord(scheduler),
    weather: CALM,
    backups: [],
    requests: 0,
    requestsUnderWay: 0,
    counts: {},
    failure: null,

    count: (group, name) => addCount(world.counts, group, name),
    /** Ends the run after this event, from a place where the app would swallow an exception. */
    fail: (message) => void (world.failure ??= message),
    newText: (word) => `${word} ${(texts += 1)}`,

    trace: (who, what) => void lines.push([scheduler.elapsed(), who, what]),
    /** Gives an id or a file's sum a short name for the trace. */
    label: (id, kind) => void (labels.has(id) || labels.set(id, `${kind}${labels.size}`)),
    readable: (text) => text.replace(/[\da-f-]{36,64}/g, (id) => labels.get(id) ?? id.slice(0, 6)),
    story: () =>
      world.readable(
        lines
          .map(
            ([ms, who, what]) => `${(ms / 1000).toFixed(3).padStart(8)} ${who.padEnd(6)} ${what}`,
          )
          .join("\n"),
      ),
  };
  world.devices = [
    createDevice(world, "phone", { usesCookie: false }),
    createDevice(world, "tablet", { usesCookie: random.chance(0.5) }),
  ];
  for (const device of world.devices) device.watch = watchDevice(world, device);
  return world;
}
