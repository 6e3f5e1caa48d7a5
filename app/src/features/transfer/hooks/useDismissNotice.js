import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

const useDismissNotice = () => {
  const { notices } = useWorkspace();
  return useMutation({ mutationFn: notices.dismiss });
};

export default useDismissNotice;
