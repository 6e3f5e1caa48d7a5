import useOfficePage from "../../../hooks/useOfficePage";
import { statisticsRequest } from "../api/statisticsApi";

const useStatistics = (period) => useOfficePage(statisticsRequest(period));

export default useStatistics;
