import { createRuntime, sendInBackground } from "@oranota/client";
import { cleanup } from "@testing-library/react-native";
import phoneServices from "../../app/src/libs";

let running = null;

/** A firm on the real server, as test/support/firm.js gives it, with the server's `url`. */
export const createFirm = () => globalThis.host.createFirm();

/** Ends the app. What is on the phone's disk stays until the test ends. */
export async function closeApp() {
  cleanup();
  await running?.session.stop();
  running = null;
}

afterEach(closeApp);

/** What a new process has before it shows a screen or runs the background task. */
export async function newRuntime(services) {
  await closeApp();
  running = createRuntime({ ...phoneServices, ...services });
  sendInBackground(running);
  return running;
}

/** For an app that was killed, and so cannot be asked to close. */
export const forgetApp = () => void (running = null);

/**
 * Starts the client on the real phone libs, and gives its runtime and `workspace`. It opens what was open
 * last time, unless it is to start `as` "demo" or as the worker of a firm.
 */
export async function startRuntime({ as, services } = {}) {
  const { session } = await newRuntime(services);
  await session.start();
  if (as === "demo") await session.enterDemo();
  else if (as)
    await session.signIn({ server: as.url, email: as.worker.email, password: as.worker.password });
  const { workspace } = session.state.get();
  await workspace?.sync?.whenIdle();
  return { ...running, workspace };
}
