import useOfficePage from "../../../hooks/useOfficePage";
import { reportsRequest } from "../api/inboxApi";

const useInboxPage = (filter, cursor) => useOfficePage(reportsRequest(filter, cursor));

export default useInboxPage;
