import { useTranslation } from "react-i18next";
import Loaded from "../../components/Loaded";
import Screen from "../../components/Screen";
import { ConflictChoice, ConflictVersions, useRival } from "../../features/transfer";

const ConflictScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const conflict = useRival(route.params.id);
  const leave = (draftId) =>
    draftId ? navigation.replace("Report", { id: draftId }) : navigation.goBack();
  return (
    <Screen
      title={t("transfer.conflict.title")}
      footer={conflict.data && <ConflictChoice {...conflict.data} onSettled={leave} />}
    >
      <Loaded query={conflict}>{(versions) => <ConflictVersions {...versions} />}</Loaded>
    </Screen>
  );
};

export default ConflictScreen;
