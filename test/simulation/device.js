// The real client on a simulated device, which can be killed at any step of its storage.
import { createEmitter, createRuntime } from "@oranota/client";
import { createDatabase } from "../../client/store/database.js";
import { createOutbox } from "../../client/store/outbox.js";
import { createProjects } from "../../client/store/projects.js";
import { createReportViews } from "../../client/store/reportViews.js";
import { switchableNetwork } from "../support/device.js";
import { sha256 } from "../support/samples.js";
import { ADDRESS, WORKER } from "./dataCenter.js";
import { createDisk } from "./disk.js";
import { createAdapter } from "./link.js";

const STEPS_OF_A_LOOP = 20_000;

const never = () => new Promise(() => {});

export function createDevice(world, name, { usesCookie }) {
  const { scheduler, random } = world;
  const disk = createDisk(() => Object.assign(device, { wasWiped: true, hasChanged: true }));
  const now = () => scheduler.now() + device.clockError;

  function kill() {
    if (!device.app) return;
    world.trace(name, "is killed");
    disk.connection()?.rollBack();
    Object.assign(device, { app: null, stepsToLive: Infinity, hasChanged: true, hearing: null });
  }

  function open() {
    const app = { lifecycle: createEmitter(), isSigningIn: false };
    const isAlive = () => device.app === app;
    const whileAlive = (action) => (value) => void (isAlive() && action(value));

    async function step(work, needsRoom) {
      if (isAlive() && (device.stepsToLive -= 1) < 0) kill();
      if (!isAlive()) return never();
      if ((device.stepsInEvent += 1) > STEPS_OF_A_LOOP) {
        world.fail(`${name} is in a loop that waits for nothing`);
        return never();
      }
      if (needsRoom && scheduler.elapsed() < device.full.until && (device.full.room -= 1) < 0) {
        device.hearing = null;
        throw new Error("The disk is full");
      }
      try {
        return work();
      } catch (error) {
        world.fail(`${name}'s storage refused a step: ${error.message}`);
        throw error;
      }
    }

    device.app = app;
    app.session = createRuntime({
      ...disk.services(step),
      server: { address: ADDRESS, usesCookie },
      crypto: { uuid: random.uuid, sha256: async (bytes) => sha256(bytes) },
      clock: { now, after: (ms, action) => scheduler.after(ms, whileAlive(action)) },
      network: { subscribe: (listener) => device.network.subscribe(whileAlive(listener)) },
      lifecycle: app.lifecycle,
      http: { adapter: createAdapter(world, device, isAlive) },
    }).session;
    const noteChange = (subjects) => (device.hasChanged ||= subjects.includes("reports"));
    const noteProblem = ({ problem }) =>
      problem === "UNEXPECTED" && world.fail(`${name}'s engine met an unexpected error`);
    app.session.state.subscribe(({ workspace }) => {
      workspace?.subscribe(noteChange);
      workspace?.sync.state.subscribe(noteProblem);
    });
    app.session.start();
  }

  const device = {
    ...{ name, disk, now, open, kill },
    network: switchableNetwork(),
    app: null,
    cookies: {},

    // What the faults set.
    clockError: 0,
    stepsToLive: Infinity,
    full: { until: 0 },
    spell: { until: 0 },

    // What the checks go by. `heardAt` is when the server began the last pull that the device stored.
    stepsInEvent: 0,
    hasChanged: false,
    wasWiped: false,
    hearing: null,
    heardAt: 0,
    projectsHeardAt: 0,
    /** The worker's action that has yet to end. */
    deed: null,

    phase: () => device.app?.session.state.get().phase ?? "closed",
    workspace: () => device.app?.session.state.get().workspace,

    async signIn() {
      const { app } = device;
      if (app.isSigningIn) return;
      app.isSigningIn = true;
      const { email, password } = WORKER;
      await Promise.allSettled([app.session.signIn({ email, password })]);
      app.isSigningIn = false;
    },

    /** What the screens would show, whether the app runs or not. Null while there are no tables. */
    screens() {
      if (!disk.connection()?.all("SELECT 1 FROM sqlite_schema LIMIT 1").length) return null;
      const parts = { db: createDatabase(disk.connection()), clock: { now } };
      return {
        reports: createReportViews(parts),
        projects: createProjects(parts),
        outbox: createOutbox(parts),
      };
    },
  };
  return device;
}
