import { createQueue } from "@oranota/client";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "recording";
const inTurn = createQueue();

export default {
  // A browser may refuse. If the screen then locks, that ends the recording and keeps it.
  set: (isOn) =>
    inTurn(() => Promise.allSettled([(isOn ? activateKeepAwakeAsync : deactivateKeepAwake)(TAG)])),
};
