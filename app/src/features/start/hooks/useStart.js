import { createContext, use, useSyncExternalStore } from "react";

export const StartContext = createContext(null);

const useStart = () => {
  const { state, ...actions } = use(StartContext);
  return { ...useSyncExternalStore(state.subscribe, state.get), ...actions };
};

export default useStart;
