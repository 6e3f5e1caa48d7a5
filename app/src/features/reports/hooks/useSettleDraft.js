import { Refusal } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import { Keyboard } from "react-native";

/** Waits until all that was typed and attached is stored, and answers with the report's content. */
const useSettleDraft = (id, draft) =>
  useMutation({
    // Photos are added in the same scope, so this runs after them.
    scope: { id },
    async mutationFn() {
      Keyboard.dismiss();
      if (!(await draft.save())) throw new Refusal("STORAGE_FAILED");
      return draft.state.get().report;
    },
  });

export default useSettleDraft;
