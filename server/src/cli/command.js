import { parseArgs } from "node:util";
import { checkForm, Refusal, translator } from "@oranota/domain";
import { systemClock } from "../libs/clock.js";
import { createPool, migrate } from "../libs/database.js";
import { blame, readSettings } from "../settings.js";

const english = translator("en");

function readOptions(schema, usage) {
  const names = Object.keys(schema.shape);
  const options = Object.fromEntries(names.map((name) => [name, { type: "string", default: "" }]));
  try {
    const { value, problems } = checkForm(schema, parseArgs({ options }).values);
    if (value) return value;
    const lines = Object.entries(problems).map(
      ([name, { code, ...details }]) => `--${name}: ${english(`errors.${code}`, details)}`,
    );
    throw new Error(lines.join("\n"));
  } catch (cause) {
    throw new Error(`${cause.message}\nUsage: ${usage}`, { cause });
  }
}

/** Runs an operator's command on the migrated database, and prints what `work(services, options)` gives. */
export async function runCommand({ usage, schema, work }) {
  let pool;
  try {
    const options = readOptions(schema, usage);
    const { databaseUrl, publicUrl } = readSettings(process.env);
    pool = createPool(databaseUrl);
    await migrate(pool).catch(blame("DATABASE_URL"));
    console.log(await work({ pool, publicUrl, clock: systemClock }, options));
  } catch (error) {
    console.error(error instanceof Refusal ? english(`errors.${error.code}`) : error.message);
    process.exitCode = 1;
  } finally {
    await pool?.end();
  }
}
