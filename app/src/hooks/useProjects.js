import { useQuery } from "@tanstack/react-query";
import queryKeys from "./queryKeys";
import useWorkspace from "./useWorkspace";

const { compare } = new Intl.Collator(undefined, { numeric: true });

const activeByName = (projects) =>
  projects.filter(({ status }) => status === "active").sort((a, b) => compare(a.name, b.name));

/** The projects that the user can write a report on. */
const useProjects = () => {
  const { projects } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.projectList,
    queryFn: projects.list,
    select: activeByName,
  });
};

export default useProjects;
