import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Text from "../../../components/Text";
import NameSheet from "./NameSheet";

const AccountCard = ({ user, server, onChangePassword }) => {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Card title={t("settings.account")}>
      <View>
        <Text kind="strong">{user.displayName}</Text>
        <Text selectable>{user.email}</Text>
        <Text kind="detail">{[t(`common.role.${user.role}`), user.orgName].join(" · ")}</Text>
        <Text kind="detail" selectable>
          {server}
        </Text>
      </View>
      <View>
        <ListRow
          icon="person-outline"
          title={t("settings.changeName")}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow icon="key-outline" title={t("auth.changePassword")} onPress={onChangePassword} />
      </View>
      {isRenaming && (
        <NameSheet displayName={user.displayName} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
};

export default AccountCard;
