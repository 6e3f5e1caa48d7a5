import { useQuery } from "@tanstack/react-query";
import queryKeys from "./queryKeys";
import useWorkspace from "./useWorkspace";

const useReport = (id) => {
  const { reports } = useWorkspace();
  return useQuery({ queryKey: queryKeys.report(id), queryFn: () => reports.get(id) });
};

export default useReport;
