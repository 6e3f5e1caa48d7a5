import { later } from "../system";
import { definedTasks } from "./expo-task-manager";

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const scheduler = {
  /** The options of each registered task. They outlast the app's process. */
  registered: new Map(),
  expiryListeners: new Set(),
  isRefusing: false,

  /** Grants time, and gives what the tasks answer. */
  run: () => Promise.all([...scheduler.registered.keys()].map((name) => definedTasks.get(name)())),
};

beforeEach(() => {
  Object.assign(scheduler, {
    registered: new Map(),
    expiryListeners: new Set(),
    isRefusing: false,
  });
});

export async function registerTaskAsync(name, options) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  // It makes more native calls than unregistering does, which can therefore overtake it.
  await later().then(later).then(later);
  if (scheduler.isRefusing) throw new Error("Background tasks are restricted");
  if (!scheduler.registered.has(name)) scheduler.registered.set(name, options);
}

export const unregisterTaskAsync = (name) => later().then(() => scheduler.registered.delete(name));

export function addExpirationListener(listener) {
  scheduler.expiryListeners.add(listener);
  return { remove: () => scheduler.expiryListeners.delete(listener) };
}
