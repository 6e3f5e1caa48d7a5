import { useMutation, useQueryClient } from "@tanstack/react-query";
import queryKeys from "./queryKeys";
import useWorkspace from "./useWorkspace";

/** A change that the office makes with `send(api, variables)`. Its pages and the field screens follow. */
const useOfficeChange = (send, options) => {
  const { api, sync } = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(variables) {
      const answer = await send(api, variables);
      sync.refresh();
      await queryClient.invalidateQueries({ queryKey: queryKeys.office() });
      return answer;
    },
    ...options,
  });
};

export default useOfficeChange;
