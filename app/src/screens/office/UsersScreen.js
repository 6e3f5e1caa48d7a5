import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import OfficePage from "../../components/OfficePage";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import { InviteSheet, UserList } from "../../features/users";
import useUsers from "../../hooks/useUsers";

const UsersScreen = () => {
  const { t } = useTranslation();
  const page = useUsers();
  const [search, setSearch] = useState("");
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      isFullWidth
      title={t("common.tabs.Users")}
      actions={<Button label={t("users.invite")} icon="add" onPress={() => setIsInviting(true)} />}
    >
      <SearchField value={search} onChangeText={setSearch} />
      <OfficePage page={page}>{({ users }) => <UserList {...{ users, search }} />}</OfficePage>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
};

export default UsersScreen;
