import { QueryObserver, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { showError } from "../../../components/toast";
import useLeaveGuard from "../../../hooks/useLeaveGuard";
import { reportQuery } from "../../../hooks/useReport";
import useWorkspace from "../../../hooks/useWorkspace";
import createDraft from "../lib/createDraft";
import useDraftValue from "./useDraftValue";

const RETRY_MS = 2000;

/** Opens a loaded draft for its form. */
const useDraft = (id) => {
  const workspace = useWorkspace();
  const client = useQueryClient();
  const [draft] = useState(() =>
    createDraft({
      report: client.getQueryData(reportQuery(workspace, id).queryKey),
      write: (rule) => workspace.reports.change(id, rule),
      onRefused: showError,
    }),
  );

  // Outside React, so that a new reading renders only the parts that it changes.
  useEffect(() => {
    const query = { ...reportQuery(workspace, id), notifyOnChangeProps: ["data"] };
    return new QueryObserver(client, query).subscribe(({ data }) => draft.follow(data));
  }, [client, draft, id, workspace]);

  useEffect(
    () => () =>
      void draft.save().then((isSaved) => {
        if (!isSaved) showError({ code: "STORAGE_FAILED" });
        // Closing only hurries the draft, which is sent in any case.
        return Promise.allSettled([workspace.reports.close(id)]);
      }),
    [draft, id, workspace],
  );

  const isFailing = useDraftValue(draft, (state) => state.isFailing);
  useLeaveGuard(isFailing);
  useEffect(() => {
    if (!isFailing) return;
    const timer = setInterval(draft.save, RETRY_MS);
    return () => clearInterval(timer);
  }, [draft, isFailing]);

  return draft;
};

export default useDraft;
