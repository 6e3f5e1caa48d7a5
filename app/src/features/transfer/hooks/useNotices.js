import { useQuery } from "@tanstack/react-query";
import queryKeys from "../../../hooks/queryKeys";
import useWorkspace from "../../../hooks/useWorkspace";

const useNotices = () => {
  const { notices } = useWorkspace();
  return useQuery({ queryKey: queryKeys.notices, queryFn: notices.list });
};

export default useNotices;
