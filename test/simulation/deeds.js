// How a worker's action gets onto the record. One that succeeded must have had its effect, one that
// was refused none, and one in which the app was killed either.
import { ensure, gistOf } from "./record.js";

/** Starts `promise`'s action. Once it has ended, `find(screens)` gives its effect, for `note` to record. */
export function begin(device, promise, { find, note }) {
  const deed = { app: device.app, outcome: null, find, note };
  device.deed = deed;
  promise.then(
    () => (deed.outcome = "done"),
    (error) => Object.assign(deed, { outcome: "refused", error }),
  );
}

export async function concludeDeed(world, device) {
  const { deed, name } = device;
  if (!deed || (!deed.outcome && deed.app === device.app)) return;
  device.deed = null;
  if (deed.error && !deed.error.code) throw deed.error;
  if (deed.error) world.trace(name, `refuses: ${deed.error.code}`);
  const screens = device.screens();
  const effect = screens && (await deed.find(screens));
  ensure(effect || deed.outcome !== "done", `${name} did not store what it said it had`);
  ensure(!effect || deed.outcome !== "refused", `${name} stored what it said it could not`);
  if (effect) deed.note(effect);
}

export function noteVersion(world, device, id, gist) {
  const { shown } = device.watch;
  const version = world.record.addVersion(id, shown.get(id)?.version, gist);
  world.label(id, "report");
  const from = version.parent ? ` from ${version.parent.name}` : "";
  const content = gist ? [gist.status, gist.projectId, ...gist.files].join(" ") : "deleted";
  world.trace(device.name, `wrote ${version.name} of ${id}${from}: ${content}`);
  shown.set(id, { version });
}

/** An action that is meant to turn a report into `gist`. */
export const beginChange = (world, device, id, gist, promise) =>
  begin(device, promise, {
    find: async ({ reports }) =>
      JSON.stringify(gistOf(await reports.get(id))) === JSON.stringify(gist),
    note: () => noteVersion(world, device, id, gist),
  });

/** The report in the device's list that the record does not know yet, if there is one. */
export async function findNewReport({ record }, { reports }) {
  const isNew = ({ id }) => !record.versions.some(({ reportId }) => reportId === id);
  const found = (await reports.list()).find(isNew);
  return found && reports.get(found.id);
}
