// One run: a calm start, a stretch of work under faults, a calm end, and the verdict.
import { concludeDeed } from "./deeds.js";
import { actInField, chooseHabits, WAYS_IN } from "./fieldActions.js";
import { REQUEST_FAULTS } from "./link.js";
import { backUp, MISHAPS } from "./mishaps.js";
import { actInOffice, addFirstProject } from "./officeActions.js";
import { BrokenPromise, ensure } from "./record.js";
import { surveyServer } from "./serverChecks.js";
import { judge } from "./verdict.js";
import { CALM, createWorld } from "./world.js";

const MAX_EVENTS = 10_000;
const REST_WITHIN_MS = 15 * 60_000;

async function runUntil(world, isDone) {
  const { scheduler, devices } = world;
  while (!(await isDone())) {
    ensure(await scheduler.advance(), "Nothing is planned any more, not even a pull");
    ensure(!world.failure, world.failure);
    ensure(scheduler.tick() < MAX_EVENTS, "The requests never end");
    for (const device of devices) {
      await concludeDeed(world, device);
      await device.watch.check();
    }
  }
}

/** Lets time pass, and then runs `action` as an event of its own. */
function after(world, milliseconds, action) {
  let isDone = false;
  world.scheduler.after(milliseconds, async () => {
    await action();
    isDone = true;
  });
  return runUntil(world, () => isDone);
}

const bringToFront = (device) => device.app?.lifecycle.emit("active");

/** The worker opens the app and signs in where it asks, and does nothing else. */
async function comeToRest(world) {
  const { scheduler, devices, record } = world;
  const deadline = scheduler.elapsed() + REST_WITHIN_MS;
  const start = scheduler.tick();
  const isIdle = (device) =>
    Math.min(device.heardAt, device.projectsHeardAt) >= Math.max(start, record.changedAt) &&
    device.workspace()?.sync.state.get().isBusy === false &&
    !device.deed;

  await after(world, 0, () => devices.forEach(bringToFront));
  await runUntil(world, async () => {
    ensure(scheduler.elapsed() < deadline, "The devices do not come to rest");
    for (const device of devices) {
      while (!device.workspace() && !device.app?.isSigningIn)
        await after(world, 0, () => void WAYS_IN[device.phase()].run({ device }));
    }
    if (world.requestsUnderWay > 0 || !devices.every(isIdle)) return false;
    const waiting = await Promise.all(devices.map((device) => device.screens().outbox.list()));
    return waiting.flat().every(({ dueAt }) => dueAt === null);
  });
}

/** Each run has only some of the faults: all at once would keep any from going deep. */
function chooseWeather(random) {
  const share = random.pick([0.25, 0.5, 1]);
  const someOf = (faults) => faults.filter(() => random.chance(share));
  return {
    requestFaults: someOf(REQUEST_FAULTS),
    mishaps: someOf(MISHAPS),
    faultRate: random.pick([0.05, 0.2, 0.4]),
  };
}

async function work(world) {
  const { random, devices, weather, habits } = world;
  let inHand = devices[0];

  function useDevice() {
    if (random.chance(habits.switchRate)) {
      inHand = devices.find((device) => device !== inHand);
      if (random.chance(0.5)) world.scheduler.after(0, () => bringToFront(inHand));
    }
    return actInField(world, inHand);
  }
  function befall() {
    const mishap = random.weighted(weather.mishaps);
    if (!mishap) return;
    const device = random.pick([inHand, ...devices]);
    world.count("faults", mishap.name);
    world.trace("fault", `${mishap.name.toUpperCase()} (${device.name})`);
    return mishap.run(world, device);
  }
  const steps = [
    { weight: 70, run: useDevice },
    { weight: 18, run: befall },
    { weight: 7, run: () => actInOffice(world) },
    { weight: 5, run: () => backUp(world) },
  ];

  for (let left = random.between(10, 45); left > 0; left -= 1) {
    const pause = random.between(0, random.pick([100, 400, 400, 1500, 1500, 12_000]));
    await after(world, pause, random.weighted(steps).run);
  }
}

async function endFaults(world) {
  world.trace("fault", "THE FAULTS STOP");
  world.weather = CALM;
  for (const device of world.devices)
    Object.assign(device, { stepsToLive: Infinity, full: { until: 0 }, spell: { until: 0 } });
  await runUntil(world, () => world.requestsUnderWay === 0);
}

/** Gives the run's `counts`, its `story()`, and as `failure` the promise that it broke, if any. */
export async function runSeed(dataCenter, seed) {
  const world = createWorld(dataCenter, seed);
  let failure = null;
  try {
    await dataCenter.reset(world.scheduler.now);
    await addFirstProject(world);
    await comeToRest(world);
    await backUp(world);
    world.weather = chooseWeather(world.random);
    world.habits = chooseHabits(world.random);
    await work(world);
    await endFaults(world);
    await comeToRest(world);
    await surveyServer(world);
    await judge(world);
  } catch (error) {
    failure = error instanceof BrokenPromise ? world.readable(error.message) : error.stack;
  }
  for (const device of world.devices) device.disk.destroy();
  return { seed, failure, counts: world.counts, story: world.story };
}
