import { isHandedIn } from "@oranota/domain";
import useOfficePage from "../../../hooks/useOfficePage";
import { reportRequest } from "../api/inboxApi";

const useInboxReport = (id) => {
  const page = useOfficePage(reportRequest(id));
  // The server also shows admins their own drafts, which are no part of the inbox.
  return { ...page, data: page.data && isHandedIn(page.data) ? page.data : undefined };
};

export default useInboxReport;
