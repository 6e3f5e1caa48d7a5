import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../assets/theme";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import useConfirm from "../../../hooks/useConfirm";

const DeletableRow = ({ onDelete, ...row }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const question = {
    title: t("officeProjects.deleteQuestion", { name: row.title }),
    message: t("officeProjects.deleteMessage"),
    confirmLabel: t("common.delete"),
    isDestructive: true,
  };
  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        <ListRow {...row} />
      </View>
      <IconButton
        icon="trash-outline"
        iconSize={22}
        color={colors.muted}
        label={`${t("common.delete")}: ${row.title}`}
        onPress={async () => (await confirm(question)) && onDelete()}
      />
    </View>
  );
};

export default DeletableRow;

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm, marginRight: -space.sm },
  fill: { flex: 1 },
});
