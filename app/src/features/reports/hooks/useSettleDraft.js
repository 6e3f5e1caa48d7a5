import { Refusal } from "@oranota/domain";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { Keyboard } from "react-native";
import { reportQuery } from "../../../hooks/useReport";
import useWorkspace from "../../../hooks/useWorkspace";

/** Waits until all that was typed and attached is stored, and answers with the report's content. */
const useSettleDraft = (id, draft) => {
  const client = useQueryClient();
  const { queryKey, queryFn: read } = reportQuery(useWorkspace(), id);
  return useMutation({
    // Photos are added in the same scope, so this runs after them.
    scope: { id },
    async mutationFn() {
      Keyboard.dismiss();
      if (!(await draft.save())) throw new Refusal("STORAGE_FAILED");
      // The pad must not open on an older reading: the newer one would wipe the first strokes.
      client.setQueryData(queryKey, await read());
      return draft.state.get().report;
    },
  });
};

export default useSettleDraft;
