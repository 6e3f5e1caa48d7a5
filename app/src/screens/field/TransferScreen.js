import { useTranslation } from "react-i18next";
import Screen from "../../components/Screen";
import { SyncControls, WaitingList } from "../../features/transfer";

const TransferScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t("transfer.title")} hasList footer={<SyncControls look="main" />}>
      <WaitingList
        onOpenReport={(id) => navigation.navigate("Report", { id })}
        onResolve={(id) => navigation.navigate("Conflict", { id })}
      />
    </Screen>
  );
};

export default TransferScreen;
