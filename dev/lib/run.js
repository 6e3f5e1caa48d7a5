/**
 * Runs `start(atEnd)` and keeps what it started going until Ctrl-C. `atEnd(stop)` notes something to
 * stop then, last in, first out. A failure is printed as its message alone.
 */
export async function run(start) {
  const stops = [];
  let ending;

  async function stopAll(exitCode) {
    while (stops.length > 0) await stops.pop()();
    process.exit(exitCode);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => (ending ??= stopAll(0)));
  try {
    await start((stop) => stops.push(stop));
  } catch (error) {
    if (!ending) console.error(error.message);
    ending ??= stopAll(1);
  }
  ending ??= stopAll(0);
}
