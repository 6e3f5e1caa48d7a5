// The client on the phone's real libs, with a clock that only speech moves and a way to kill the app.
import { attachmentsOfKind } from "@oranota/domain";
import phoneServices from "../../app/src/libs";
import { framesIn } from "./adts";
import { microphone } from "./doubles/expo-audio";
import { Directory, Paths } from "./doubles/expo-file-system";
import { display } from "./doubles/expo-keep-awake";
import { forgetApp, startRuntime } from "./runtime";
import { later } from "./system";

const STEP_MS = 100;

export async function until(condition) {
  while (!(await condition())) await later();
}

function manualClock() {
  const timers = new Set();
  let now = Date.now();
  return {
    now: () => now,
    after(milliseconds, action) {
      const timer = { at: now + milliseconds, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(milliseconds) {
      now += milliseconds;
      for (const timer of [...timers]) if (timer.at <= now && timers.delete(timer)) timer.action();
    },
  };
}

/** Services that can die. A call that is under way then takes effect, but nothing answers any more. */
function mortalServices() {
  const never = new Promise(() => {});
  const life = { callsLeft: Infinity, underWay: 0, connections: new Set() };
  const guard = (service) =>
    Object.fromEntries(
      Object.entries(service).map(([name, call]) => [
        name,
        (...request) => {
          if (life.callsLeft <= 0) return never;
          const answer = call(...request);
          if (!answer?.then) return answer;
          life.callsLeft -= 1;
          life.underWay += 1;
          return answer.finally(() => {
            life.underWay -= 1;
            return life.callsLeft <= 0 && never;
          });
        },
      ]),
    );

  async function openDatabase(name) {
    const connection = await phoneServices.databases.open(name);
    const close = () => life.connections.delete(close) && connection.close();
    life.connections.add(close);
    return guard({ ...connection, close });
  }

  const services = {
    clock: manualClock(),
    databases: guard({ ...phoneServices.databases, open: openDatabase }),
    files: (name) => guard(phoneServices.files(name)),
    keepAwake: guard(phoneServices.keepAwake),
    microphone: guard({
      ...phoneServices.microphone,
      open: (name) => phoneServices.microphone.open(name).then(guard),
    }),
  };
  return { life, services };
}

const filesUnder = (entry) =>
  entry instanceof Directory ? entry.list().flatMap(filesUnder) : [entry.name];

/** Starts the app `as` for `startRuntime`. `loadConverter` replaces the microphone's. */
export async function startPhone({ as, loadConverter } = {}) {
  const { life, services } = mortalServices();
  if (loadConverter) Object.assign(services.microphone, { loadConverter });
  const runtime = await startRuntime({ as, services });
  const { workspace } = runtime;
  const { reports, files, notices, voice } = workspace;

  const notesOf = async (id) =>
    Promise.all(
      attachmentsOfKind(await reports.get(id), "voice").map(async (note) => ({
        ...note,
        frames: framesIn(await files.read(note.localPath)),
      })),
    );

  async function allNotes() {
    const listed = await reports.list({ limit: -1 });
    return (await Promise.all(listed.map(({ id }) => notesOf(id)))).flat();
  }

  async function speak(seconds, decibels) {
    for (let ms = 0; ms < seconds * 1000; ms += STEP_MS) {
      microphone.hear(STEP_MS / 1000, decibels);
      services.clock.advance(STEP_MS);
      await later();
    }
  }

  /** A report's notes with their `frames`, once none is being finished. */
  async function finishedNotes(id) {
    await until(async () => (await reports.get(id)).takes.length === 0);
    return notesOf(id);
  }

  return {
    ...{ ...runtime, ...workspace, ...voice, speak, finishedNotes, allNotes },

    /** Records a whole note, and gives it. */
    async record(id, seconds, decibels) {
      await voice.recorder.start(id);
      await speak(seconds, decibels);
      await voice.recorder.stop();
      return (await finishedNotes(id)).at(-1);
    },

    noticeKeys: async () => (await notices.list()).map(({ textKey }) => textKey),

    /** Kills the app after that many more calls to the device, or as soon as it has nothing to do. */
    async kill(calls = 0) {
      life.callsLeft = calls;
      for (let quiet = 0; quiet < 3; quiet = life.underWay > 0 ? 0 : quiet + 1) await later();
      life.callsLeft = 0;
      await Promise.all([...life.connections].map((close) => close()));
      [microphone.forgetApp, display.forgetApp, forgetApp].forEach((forget) => forget());
    },
  };
}

/** The names of all files in the app's lasting storage, but for its databases. */
export const filesOnPhone = () =>
  Paths.document
    .list()
    .filter(({ name }) => name !== "SQLite")
    .flatMap(filesUnder)
    .sort();
