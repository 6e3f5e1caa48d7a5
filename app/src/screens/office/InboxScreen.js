import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DetailPane from "../../components/DetailPane";
import ListAndDetail from "../../components/ListAndDetail";
import Screen from "../../components/Screen";
import { ExportSheet, InboxFilters, InboxList, readInboxAddress } from "../../features/inbox";
import useDetail from "../../hooks/useDetail";
import usePaging from "../../hooks/usePaging";
import { InboxReport } from "./InboxReportScreen";

const InboxScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { filter, exportFilter } = readInboxAddress(route.params);
  const paging = usePaging(filter);
  const { id, open, close } = useDetail("InboxReport");
  const [isExporting, setIsExporting] = useState(false);

  return (
    <Screen
      isFullWidth
      hasList
      title={t("common.tabs.Inbox")}
      actions={
        <Button
          label={t("inbox.export.title")}
          icon="download-outline"
          onPress={() => setIsExporting(true)}
        />
      }
    >
      <ListAndDetail
        filters={<InboxFilters filter={filter} onChange={navigation.setParams} />}
        pageNumber={paging.number}
        detail={id && <InboxReport key={id} id={id} Frame={DetailPane} onClose={close} />}
      >
        <InboxList
          filter={filter}
          paging={paging}
          openId={id}
          onOpen={open}
          onFilter={navigation.setParams}
        />
      </ListAndDetail>
      {isExporting && <ExportSheet filter={exportFilter} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
};

export default InboxScreen;
