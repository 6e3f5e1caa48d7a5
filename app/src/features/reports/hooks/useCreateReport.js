import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

/** Takes `{ projectId }` or nothing, and answers with the new report's id. */
const useCreateReport = () => {
  const { reports } = useWorkspace();
  return useMutation({ mutationFn: (fields) => reports.create(fields) });
};

export default useCreateReport;
