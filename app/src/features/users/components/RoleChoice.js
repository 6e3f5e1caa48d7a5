import { ROLES } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../assets/theme";
import Chips from "../../../components/Chips";
import Text from "../../../components/Text";

const RoleChoice = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.choice}>
      <Text kind="label">{t("users.role")}</Text>
      <Chips
        label={t("users.role")}
        options={ROLES.map((role) => ({ value: role, label: t(`common.role.${role}`) }))}
        value={value}
        onChange={onChange}
      />
      <Text kind="detail">{t(`users.rights.${value}`)}</Text>
    </View>
  );
};

export default RoleChoice;

const styles = StyleSheet.create({ choice: { gap: space.xs } });
