import { useSyncExternalStore } from "react";
import useWorkspace from "../../../hooks/useWorkspace";

/** Picks one value from the player's state, so that only the note that sounds is drawn again. */
const usePlayback = (pick) => {
  const { state } = useWorkspace().voice.player;
  return useSyncExternalStore(state.subscribe, () => pick(state.get()));
};

export default usePlayback;
