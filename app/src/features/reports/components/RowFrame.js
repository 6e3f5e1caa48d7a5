import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../assets/theme";
import IconButton from "../../../components/IconButton";
import Text from "../../../components/Text";
import useConfirm from "../../../hooks/useConfirm";

const RemoveButton = memo(function RemoveButton({ draft, list, id, name, isBlank }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function remove() {
    const question = {
      title: t("reports.removeRowTitle", { name }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    if (isBlank || (await confirm(question))) draft.removeRow(list, id);
  }

  return (
    <IconButton
      icon="close-circle-outline"
      color={colors.muted}
      label={t("reports.removeRow", { name })}
      onPress={remove}
    />
  );
});

/** Stands around an entry or a material line: its name, a `figure` beside it, and the way to delete it. */
const RowFrame = ({ figure, children, ...row }) => (
  <View role="group" aria-label={row.name} style={styles.frame}>
    <View style={styles.head}>
      <Text kind="label" color={colors.muted} style={styles.name}>
        {row.name}
      </Text>
      {figure ? <Text kind="strong">{figure}</Text> : null}
      <RemoveButton {...row} />
    </View>
    {children}
  </View>
);

export default RowFrame;

const styles = StyleSheet.create({
  frame: {
    gap: space.sm,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -space.md,
    marginBottom: -space.md,
  },
  name: { flex: 1 },
});
