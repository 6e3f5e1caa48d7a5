import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import queryKeys from "../../../hooks/queryKeys";
import useWorkspace from "../../../hooks/useWorkspace";

const useOutbox = (reportId) => {
  const { outbox } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.outbox(reportId),
    queryFn: () => outbox.list({ reportId }),
    // Out of view, it would be read again with every keystroke in a report.
    subscribed: useIsFocused(),
  });
};

export default useOutbox;
