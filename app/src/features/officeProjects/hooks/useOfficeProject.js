import useOfficePage from "../../../hooks/useOfficePage";
import { projectRequest } from "../api/projectsApi";

const useOfficeProject = (id) => useOfficePage(projectRequest(id));

export default useOfficeProject;
