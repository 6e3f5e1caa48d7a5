import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

const useRetryTake = () => useMutation({ mutationFn: useWorkspace().voice.retry });

export default useRetryTake;
