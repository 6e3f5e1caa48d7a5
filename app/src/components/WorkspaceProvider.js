import { MutationCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, useSyncExternalStore } from "react";
import useRuntime from "../hooks/useRuntime";
import { WorkspaceContext } from "../hooks/useWorkspace";
import { showError } from "./toast";

function scopeFor(workspace) {
  const queryClient = new QueryClient({
    // No failure goes unseen. A mutation whose screen shows the error itself says so in its `meta`.
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, { meta }) => meta?.showsOwnError || showError(error),
    }),
    // By default TanStack Query would pause even reads of SQLite while offline.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
  });
  workspace?.subscribe((subjects) =>
    subjects.forEach((subject) => queryClient.invalidateQueries({ queryKey: [subject] })),
  );
  return { workspace, queryClient };
}

/** Gives each workspace fresh queries. A closed one stays in place for the screens on their way out. */
const WorkspaceProvider = ({ children }) => {
  const { state } = useRuntime().session;
  const open = useSyncExternalStore(state.subscribe, () => state.get().workspace);
  const [scope, setScope] = useState(() => scopeFor(open));
  if (open && open !== scope.workspace) setScope(scopeFor(open));

  return (
    <WorkspaceContext value={scope.workspace}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
};

export default WorkspaceProvider;
