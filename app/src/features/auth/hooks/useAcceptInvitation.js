import { useMutation } from "@tanstack/react-query";
import useRuntime from "../../../hooks/useRuntime";

const useAcceptInvitation = () => {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.acceptInvitation });
};

export default useAcceptInvitation;
