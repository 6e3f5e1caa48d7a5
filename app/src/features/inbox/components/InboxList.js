import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import NothingHere from "../../../components/NothingHere";
import OfficePage from "../../../components/OfficePage";
import Pager from "../../../components/Pager";
import useInboxPage from "../hooks/useInboxPage";
import useInboxTotals from "../hooks/useInboxTotals";
import { NO_FILTER } from "../lib/filter";
import InboxRows from "./InboxRows";
import Totals from "./Totals";

const NoReports = ({ filter: { status, ...scope }, onFilter }) => {
  const { t } = useTranslation();
  const isNarrowed = status === "reviewed" || Object.values(scope).some(Boolean);
  return status === "submitted" ? (
    <NothingHere
      icon="checkmark-done"
      text={t(isNarrowed ? "inbox.empty.noneToReview" : "inbox.empty.submitted")}
    >
      <Button label={t("inbox.showReviewed")} onPress={() => onFilter({ status: "all" })} />
    </NothingHere>
  ) : (
    <NothingHere
      icon="file-tray-outline"
      text={t(isNarrowed ? "inbox.empty.filtered" : "inbox.empty.all")}
    >
      {isNarrowed && <Button label={t("inbox.showAll")} onPress={() => onFilter(NO_FILTER)} />}
    </NothingHere>
  );
};

const InboxList = ({ filter, paging, openId, onOpen, onFilter }) => {
  const page = useInboxPage(filter, paging.cursor);
  const totals = useInboxTotals(filter);
  return (
    <OfficePage page={page}>
      {({ reports, nextCursor }) =>
        reports.length === 0 && !paging.cursor ? (
          <NoReports filter={filter} onFilter={onFilter} />
        ) : (
          <>
            <Totals totals={totals.data} />
            <InboxRows {...{ reports, openId, onOpen }} />
            <Pager paging={paging} nextCursor={nextCursor} />
          </>
        )
      }
    </OfficePage>
  );
};

export default InboxList;
