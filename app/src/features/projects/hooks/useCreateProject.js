import { edit } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import { showError } from "../../../components/toast";
import useWorkspace from "../../../hooks/useWorkspace";

/** Creates a project and gives its id. The draft `reportId`, if there is one, is put on it. */
const useCreateProject = (reportId) => {
  const { projects, reports } = useWorkspace();
  return useMutation({
    mutationFn: projects.create,
    // The project exists by now. If this counted as its failure, saving again would make a second.
    onSuccess: (projectId) =>
      reportId && reports.change(reportId, (draft) => edit(draft, { projectId })).catch(showError),
  });
};

export default useCreateProject;
