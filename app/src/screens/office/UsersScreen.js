import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import ListAndDetail from "../../components/ListAndDetail";
import OfficePage from "../../components/OfficePage";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import { InviteSheet, UserList } from "../../features/users";
import usePaging from "../../hooks/usePaging";
import useUsers from "../../hooks/useUsers";

const UsersScreen = () => {
  const { t } = useTranslation();
  const page = useUsers();
  const [search, setSearch] = useState("");
  const paging = usePaging(search);
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      isFullWidth
      hasList
      title={t("common.tabs.Users")}
      actions={<Button label={t("users.invite")} icon="add" onPress={() => setIsInviting(true)} />}
    >
      <ListAndDetail
        filters={<SearchField value={search} onChangeText={setSearch} />}
        pageNumber={paging.number}
      >
        <OfficePage page={page}>
          {({ users }) => <UserList {...{ users, search, paging }} />}
        </OfficePage>
      </ListAndDetail>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
};

export default UsersScreen;
