import useOfficeChange from "../../../hooks/useOfficeChange";
import { changeProject } from "../api/projectsApi";

const useChangeProject = (id) =>
  useOfficeChange((api, change) => changeProject(api, id, change), {
    meta: { showsOwnError: true },
  });

export default useChangeProject;
