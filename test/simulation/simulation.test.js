import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openDataCenter } from "./dataCenter.js";
import { runSeed } from "./run.js";

const SEEDS = 80;

const dataCenter = await openDataCenter();
after(() => dataCenter.close());

test(`the first ${SEEDS} seeds lose, double and strand nothing`, async () => {
  let delivered = 0;
  for (let seed = 1; seed <= SEEDS; seed += 1) {
    const { failure, counts } = await runSeed(dataCenter, seed);
    assert.ok(!failure, `${failure}\nReplay: npm run simulate -- --seed ${seed}`);
    delivered += counts.reports?.delivered ?? 0;
  }
  assert.ok(delivered > SEEDS / 2, `Only ${delivered} reports were delivered`);
});

test("a seed replays event for event, whatever ran before it", async () => {
  const storyOf = async (seed) => (await runSeed(dataCenter, seed)).story();
  const stories = new Map();
  for (const seed of [1, 2, 3, 4]) stories.set(seed, await storyOf(seed));
  for (const seed of [3, 1, 4, 2]) assert.equal(await storyOf(seed), stories.get(seed));
});
