import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import useOutbox from "../hooks/useOutbox";
import SyncControls from "./SyncControls";

/** The state of the whole account's transfer, for Settings. */
const SyncCard = ({ onOpenTransfer }) => {
  const { t } = useTranslation();
  const items = useOutbox().data;
  const summary = items?.length
    ? t("transfer.waitingCount", { count: items.length })
    : t("transfer.nothingWaits");
  return (
    <Card title={t("transfer.title")}>
      <ListRow
        icon="cloud-upload-outline"
        title={t("transfer.show")}
        detail={items && summary}
        onPress={onOpenTransfer}
      />
      <SyncControls />
    </Card>
  );
};

export default SyncCard;
