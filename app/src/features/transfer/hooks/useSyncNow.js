import { Refusal } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

const useSyncNow = () => {
  const { sync } = useWorkspace();
  return useMutation({
    async mutationFn() {
      await sync.syncNow();
      const { problem } = sync.state.get();
      if (problem) throw new Refusal(problem);
    },
  });
};

export default useSyncNow;
