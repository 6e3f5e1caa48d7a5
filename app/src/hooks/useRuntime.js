import { createContext, useContext } from "react";

export const RuntimeContext = createContext(null);

/** `{ session, services }`, as the entry point built them. */
const useRuntime = () => useContext(RuntimeContext);

export default useRuntime;
