// Runs the "node" or the "browser" tests. Node 20's test runner takes no file patterns.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

const isBrowserTest = (file) => file.startsWith(path.join("test", "browser"));

const files = ["domain", "client", "server", "test"]
  .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => path.join(root, file)))
  .filter((file) => file.endsWith(".test.js") && !file.includes("node_modules"))
  .filter((file) => isBrowserTest(file) === (process.argv[2] === "browser"));

// The tests mostly wait for a database or a browser, so three at a time suit two cores as well.
const options = ["--test", "--test-reporter=spec", "--test-concurrency=3"];
process.exitCode =
  spawnSync(process.execPath, [...options, ...files], { stdio: "inherit" }).status ?? 1;
