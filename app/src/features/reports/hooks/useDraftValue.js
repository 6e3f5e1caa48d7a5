import { replaceEqualDeep } from "@tanstack/react-query";
import { useRef, useSyncExternalStore } from "react";

/** A part of a draft's state. The component renders again only when that part's content changes. */
const useDraftValue = ({ state }, select) => {
  const last = useRef(undefined);
  return useSyncExternalStore(state.subscribe, () => {
    last.current = replaceEqualDeep(last.current, select(state.get()));
    return last.current;
  });
};

export default useDraftValue;
