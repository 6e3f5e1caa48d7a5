import useOfficePage from "../../../hooks/useOfficePage";
import { totalsRequest } from "../api/inboxApi";

const useInboxTotals = (filter) => useOfficePage(totalsRequest(filter));

export default useInboxTotals;
