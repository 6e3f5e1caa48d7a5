import useOfficeChange from "../../../hooks/useOfficeChange";
import { createProject } from "../api/projectsApi";

const useCreateProject = (id) =>
  useOfficeChange((api, fields) => createProject(api, id, fields), {
    meta: { showsOwnError: true },
  });

export default useCreateProject;
