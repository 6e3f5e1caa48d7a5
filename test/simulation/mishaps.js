// The faults that befall a whole device or the server. Those of single requests are in link.js.
import { DAY_MS } from "@oranota/domain";
import { REQUEST_FAULTS } from "./link.js";
import { surveyServer } from "./serverChecks.js";

const NO_LINK = { name: "request without a link", weight: 1, fate: () => ({ instead: "reset" }) };

const aWhile = ({ random }) => random.between(1000, random.pick([8000, 40_000]));

function castSpell(world, device, fault, milliseconds = aWhile(world)) {
  device.spell = { fault, until: world.scheduler.elapsed() + milliseconds };
}

export async function backUp(world) {
  const { backups, dataCenter, record } = world;
  const name = `backup ${backups.length + 1}`;
  world.trace("server", name);
  backups.push({ name, ...(await dataCenter.backUp()), office: structuredClone(record.office) });
}

async function restore(world, { database, media }) {
  const { dataCenter, record } = world;
  world.trace("server", `database: ${database?.name ?? "kept"}, media: ${media?.name ?? "kept"}`);
  dataCenter.killStalled();
  await database?.restoreDatabase();
  media?.restoreMedia();
  if (database) record.office = structuredClone(database.office);
  await surveyServer(world, { isRestore: true });
}

const leap = (name, weight, milliseconds) => ({
  name,
  weight,
  async run(world) {
    world.scheduler.leap(milliseconds);
    await world.dataCenter.tidyUp();
    await surveyServer(world);
  },
});

export const MISHAPS = [
  {
    name: "app killed",
    weight: 6,
    run({ random }, device) {
      device.stepsToLive = random.between(0, random.pick([15, 100]));
    },
  },
  {
    name: "device's disk full",
    weight: 3,
    run(world, device) {
      const until = world.scheduler.elapsed() + aWhile(world);
      device.full = { until, room: world.random.between(0, 25) };
    },
  },
  {
    name: "no network",
    weight: 4,
    run(world, device) {
      const milliseconds = aWhile(world);
      castSpell(world, device, NO_LINK, milliseconds);
      // A phone does not always notice that its link has gone, or that it is back.
      if (world.random.chance(0.7)) device.network.set(false);
      if (world.random.chance(0.7))
        world.scheduler.after(milliseconds, () => device.network.set(true));
    },
  },
  {
    name: "one fault for a while",
    weight: 3,
    run: (world, device) => castSpell(world, device, world.random.pick(REQUEST_FAULTS)),
  },
  {
    name: "device's clock jumps",
    weight: 2,
    run({ random }, device) {
      const size = random.pick([60_000, DAY_MS, 400 * DAY_MS]);
      device.clockError = device.clockError > 0 ? 0 : random.between(-size, size);
    },
  },
  leap("token expires", 2, 16 * 60_000),
  leap("16 days pass", 1, 16 * DAY_MS),
  leap("31 days pass", 2, 31 * DAY_MS),
  leap("sign-in expires", 0.5, 91 * DAY_MS),
  {
    name: "server restarts",
    weight: 1,
    run(world) {
      const milliseconds = aWhile(world);
      world.dataCenter.restart();
      for (const device of world.devices) castSpell(world, device, NO_LINK, milliseconds);
    },
  },
  {
    name: "server restored",
    weight: 4,
    run(world) {
      const backup = world.random.pick(world.backups);
      return restore(world, { database: backup, media: backup });
    },
  },
  {
    name: "database and media restored apart",
    weight: 3,
    run(world) {
      const choose = () => world.random.pick([undefined, ...world.backups]);
      return restore(world, { database: choose(), media: choose() });
    },
  },
];
