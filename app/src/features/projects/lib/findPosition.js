const PATIENCE_MS = 15_000;

/** Gives `{ position }`, `{ isDenied }`, or neither when the device fails or takes too long. */
export default async function findPosition({ location, clock }) {
  const inTime = (answer) =>
    new Promise((resolve, reject) => {
      answer.then(resolve, reject).finally(clock.after(PATIENCE_MS, reject));
    });
  try {
    if (!(await inTime(location.ask()))) return { isDenied: true };
    return { position: await inTime(location.position()) };
  } catch {
    return {};
  }
}
