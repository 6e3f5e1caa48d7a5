import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Screen from "../../components/Screen";
import { DemoCard } from "../../features/demo";
import { AccountCard, AppLanguageField, SignOutButton } from "../../features/settings";
import { SyncCard } from "../../features/transfer";
import useAccount from "../../hooks/useAccount";

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, server, isDemo } = useAccount();
  return (
    <Screen title={t("common.tabs.Settings")}>
      <Card>
        <AppLanguageField />
      </Card>
      {isDemo && <DemoCard />}
      {user && (
        <>
          <SyncCard onOpenTransfer={() => navigation.navigate("Transfer")} />
          <AccountCard
            user={user}
            server={server}
            onChangePassword={() => navigation.navigate("ChangePassword")}
          />
          <SignOutButton />
        </>
      )}
    </Screen>
  );
};

export default SettingsScreen;
