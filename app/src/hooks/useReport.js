import { useQuery } from "@tanstack/react-query";
import queryKeys from "./queryKeys";
import useWorkspace from "./useWorkspace";

export const reportQuery = ({ reports }, id) => ({
  queryKey: queryKeys.report(id),
  queryFn: () => reports.get(id),
});

const useReport = (id, select) => useQuery({ ...reportQuery(useWorkspace(), id), select });

export default useReport;
