import { useMutation } from "@tanstack/react-query";
import useRuntime from "../../../hooks/useRuntime";

const useAskForPasswordLink = () => {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.askForPasswordLink, meta: { showsOwnError: true } });
};

export default useAskForPasswordLink;
