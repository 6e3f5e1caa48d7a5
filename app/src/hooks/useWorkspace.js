import { createContext, useContext } from "react";

export const WorkspaceContext = createContext(null);

/** The open account's store, or the demo's. */
const useWorkspace = () => useContext(WorkspaceContext);

export default useWorkspace;
