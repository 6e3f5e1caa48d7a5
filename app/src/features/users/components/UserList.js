import { matchesSearch } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import NothingHere from "../../../components/NothingHere";
import Pager from "../../../components/Pager";
import Records from "../../../components/Records";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import UserBadge from "./UserBadge";
import UserSheet from "./UserSheet";

const PAGE_SIZE = 50;

const UserList = ({ users, search, paging }) => {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  const open = users.find(({ id }) => id === openId);
  const found = users.filter((user) => matchesSearch(search, [user.displayName, user.email]));
  const start = paging.cursor ?? 0;
  const end = start + PAGE_SIZE;

  const name = (user) => <Text kind="strong">{user.displayName}</Text>;
  const email = (user) => <Text kind="detail">{user.email}</Text>;
  const role = (user) => <Text>{t(`common.role.${user.role}`)}</Text>;
  const state = (user) => (
    <Row>
      <UserBadge user={user} />
    </Row>
  );

  if (found.length === 0) return <NothingHere icon="search" text={t("common.noMatch")} />;
  return (
    <>
      <Records
        label={t("common.tabs.Users")}
        columns={[
          { title: t("common.field.name"), render: name },
          { title: t("common.field.email"), render: email },
          { title: t("users.role"), width: 130, render: role },
          { title: t("common.field.status"), width: 130, render: state },
        ]}
        rows={found.slice(start, end)}
        onOpen={({ id }) => setOpenId(id)}
        renderCard={(user) => (
          <>
            <View>
              {name(user)}
              {email(user)}
            </View>
            <Row isSpread>
              {role(user)}
              {state(user)}
            </Row>
          </>
        )}
      />
      <Pager paging={paging} nextCursor={end < found.length && end} />
      {users.length === 1 && <NothingHere icon="people-outline" text={t("users.alone")} />}
      {open && <UserSheet user={open} onClose={() => setOpenId(null)} />}
    </>
  );
};

export default UserList;
