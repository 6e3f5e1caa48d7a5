import { useMutation } from "@tanstack/react-query";
import useRuntime from "./useRuntime";

/** Signs out, or leaves the demo. */
const useLeaveWorkspace = () => {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.leave });
};

export default useLeaveWorkspace;
