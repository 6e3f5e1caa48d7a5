// npm run simulate -- --seed S --runs N --jobs J
import { fork } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";
import { OUTCOMES } from "./verdict.js";
import { addCount } from "./world.js";

const USAGE = "Usage: npm run simulate -- [--seed FIRST] [--runs COUNT] [--jobs PROCESSES]";
const MEMORY_FOLDER = "/dev/shm";

function readOptions() {
  const text = { type: "string" };
  try {
    const { values } = parseArgs({ options: { seed: text, runs: text, jobs: text } });
    const { seed = 1, runs = values.seed ? 1 : 200, jobs = 2 } = values;
    if (!/^\d{1,15}$/.test(seed) || ![runs, jobs].every((value) => /^[1-9]\d*$/.test(value)))
      throw new Error("Each option takes a whole number, and --runs and --jobs at least 1.");
    return { first: Number(seed), runs: Number(runs), jobs: Number(jobs) };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(2);
  }
}

const { first, runs, jobs } = readOptions();
const totals = {};
const failures = [];
let started = 0;
let finished = 0;
let isInterrupted = false;
process.on("SIGINT", () => (isInterrupted = true));

function note({ seed, failure, counts = {}, story }) {
  finished += 1;
  if (story) console.log(`${story}\n`);
  if (failure) {
    failures.push(seed);
    console.log(`Seed ${seed} broke a promise: ${failure}`);
  }
  for (const [group, names] of Object.entries(counts))
    for (const [name, amount] of Object.entries(names)) addCount(totals, group, name, amount);
  if (finished % 500 === 0) console.log(`${finished} of ${runs} seeds`);
}

async function runJob() {
  const env = { ...(existsSync(MEMORY_FOLDER) && { TMPDIR: MEMORY_FOLDER }), ...process.env };
  const job = fork(new URL("job.js", import.meta.url), {
    env,
    execArgv: ["--max-semi-space-size=64"],
  });
  let order;
  function sendNext() {
    order =
      started < runs && !isInterrupted ? { seed: first + started++, isTraced: runs === 1 } : null;
    job.send(order);
  }
  job.on("message", (result) => {
    note(result);
    sendNext();
  });
  sendNext();
  await once(job, "close");
  if (order) note({ seed: order.seed, failure: "Its process ended with the error above" });
}

await Promise.all(Array.from({ length: Math.min(jobs, runs) }, runJob));

const row = (title, cells) =>
  console.log(title.padEnd(36) + cells.map((cell) => String(cell).padStart(11)).join(""));
for (const group of ["actions", "faults"]) {
  row(`\n${group}`, []);
  for (const [name, amount] of Object.entries(totals[group] ?? {}).sort())
    row(`  ${name}`, [amount]);
}
console.log();
row("submitted", OUTCOMES);
for (const group of ["reports", "files", "mails", "projects"])
  row(
    `  ${group}`,
    OUTCOMES.map((outcome) => totals[group]?.[outcome] ?? 0),
  );

console.log(`\nSeeds ${first} to ${first + finished - 1}: ${failures.length} broke a promise.`);
if (failures.length > 0) console.log(`Replay: npm run simulate -- --seed ${Math.min(...failures)}`);
process.exitCode = failures.length > 0 || isInterrupted ? 1 : 0;
