import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

/** Offers a mail's outbox item to the server again. It keeps its id, so it cannot go out twice. */
const useResendMail = () => {
  const { outbox } = useWorkspace();
  return useMutation({ mutationFn: outbox.retry });
};

export default useResendMail;
