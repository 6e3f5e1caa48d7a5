import useOfficePage from "../../../hooks/useOfficePage";
import { reportRequest } from "../api/inboxApi";

const useInboxReport = (id) => useOfficePage(reportRequest(id));

export default useInboxReport;
