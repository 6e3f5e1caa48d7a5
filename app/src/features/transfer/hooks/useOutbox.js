import { useQuery } from "@tanstack/react-query";
import queryKeys from "../../../hooks/queryKeys";
import useWorkspace from "../../../hooks/useWorkspace";

const useOutbox = (reportId) => {
  const { outbox } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.outbox(reportId),
    queryFn: () => outbox.list({ reportId }),
  });
};

export default useOutbox;
