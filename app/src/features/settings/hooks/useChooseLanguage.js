import { useMutation } from "@tanstack/react-query";
import useRuntime from "../../../hooks/useRuntime";

const useChooseLanguage = () => {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.chooseLanguage });
};

export default useChooseLanguage;
