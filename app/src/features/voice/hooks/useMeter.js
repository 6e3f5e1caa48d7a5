import { useSyncExternalStore } from "react";
import useWorkspace from "../../../hooks/useWorkspace";

/** Picks from the recorder's `{ seconds, levels, isSilent }`, which change ten times a second. */
const useMeter = (pick) => {
  const { meter } = useWorkspace().voice.recorder;
  return useSyncExternalStore(meter.subscribe, () => pick(meter.get()));
};

export default useMeter;
