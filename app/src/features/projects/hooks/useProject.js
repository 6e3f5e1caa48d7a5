import { useQuery } from "@tanstack/react-query";
import queryKeys from "../../../hooks/queryKeys";
import useWorkspace from "../../../hooks/useWorkspace";

const useProject = (id = null) => {
  const { projects } = useWorkspace();
  return useQuery({ queryKey: queryKeys.project(id), queryFn: () => projects.get(id) });
};

export default useProject;
