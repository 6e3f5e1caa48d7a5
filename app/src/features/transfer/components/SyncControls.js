import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import useConnection from "../hooks/useConnection";
import useSyncNow from "../hooks/useSyncNow";

/** The last sync time and "Sync now". */
const SyncControls = ({ look }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { lastSyncAt } = useConnection();
  const syncNow = useSyncNow();
  return (
    <>
      <Text kind="detail">
        {lastSyncAt
          ? t("transfer.lastSync", { time: formats.dateTime(lastSyncAt) })
          : t("transfer.neverSynced")}
      </Text>
      <Button
        look={look}
        icon="sync"
        label={t("transfer.syncNow")}
        isBusy={syncNow.isPending}
        onPress={() => syncNow.mutate()}
      />
    </>
  );
};

export default SyncControls;
