import { useMutation } from "@tanstack/react-query";
import useRuntime from "../../../hooks/useRuntime";

const useSignIn = () => {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.signIn, meta: { showsOwnError: true } });
};

export default useSignIn;
