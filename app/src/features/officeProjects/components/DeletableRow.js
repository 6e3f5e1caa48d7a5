import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../assets/theme";
import IconButton from "../../../components/IconButton";
import useConfirm from "../../../hooks/useConfirm";

const DeletableRow = ({ name, onDelete, children }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const question = {
    title: t("officeProjects.deleteQuestion", { name }),
    message: t("officeProjects.deleteMessage"),
    confirmLabel: t("common.delete"),
    isDestructive: true,
  };
  return (
    <View style={styles.line}>
      <View style={styles.fill}>{children}</View>
      <IconButton
        icon="trash-outline"
        iconSize={22}
        color={colors.muted}
        label={`${t("common.delete")}: ${name}`}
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
