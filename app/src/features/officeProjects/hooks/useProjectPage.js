import { keepPreviousData } from "@tanstack/react-query";
import useOfficePage from "../../../hooks/useOfficePage";
import { projectsRequest } from "../api/projectsApi";

const useProjectPage = (filter, cursor) =>
  useOfficePage(projectsRequest(filter, cursor), { placeholderData: keepPreviousData });

export default useProjectPage;
