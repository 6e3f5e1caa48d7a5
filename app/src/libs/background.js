import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

// A registered task keeps its options, so other options need another name.
const TASK = "oranota-transfer";
const OPTIONS = { minimumInterval: 15 };

export default {
  /** `work` is handed a promise of the moment at which iOS takes its time back. */
  define: (work) =>
    defineTask(TASK, async () => {
      let subscription;
      const expiry = new Promise((resolve) => {
        if (Platform.OS === "ios") subscription = BackgroundTask.addExpirationListener(resolve);
      });
      await work(expiry).finally(() => subscription?.remove());
      return BackgroundTask.BackgroundTaskResult.Success;
    }),

  schedule: () => BackgroundTask.registerTaskAsync(TASK, OPTIONS),
  cancel: () => BackgroundTask.unregisterTaskAsync(TASK),
};
