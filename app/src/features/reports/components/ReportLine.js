import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, space } from "../../../assets/theme";
import StatusBadge from "../../../components/StatusBadge";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";

export const TableHead = () => {
  const { t } = useTranslation();
  return (
    <View style={[styles.line, styles.head]}>
      <View style={styles.cells}>
        {["date", "project", "total", "status"].map((column) => (
          <Text key={column} kind="label" color={colors.muted} style={styles[column]}>
            {t(`common.field.${column}`)}
          </Text>
        ))}
      </View>
      <Text kind="label" color={colors.muted} style={styles.sync}>
        {t("transfer.title")}
      </Text>
    </View>
  );
};

const ReportLine = ({ report, onOpen, renderSyncBadge }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={styles.line}>
      <TouchableRipple role="button" onPress={() => onOpen(report.id)} style={styles.cells}>
        <>
          <Text kind="detail" color={colors.text} style={styles.date}>
            {formats.day(report.date)}
          </Text>
          <View style={styles.project}>
            <Text kind="strong" numberOfLines={2}>
              {report.projectName ?? t("common.noProject")}
            </Text>
            <Text kind="detail">{t(`common.type.${report.type}`)}</Text>
          </View>
          <Text kind="label" style={styles.total}>
            {formats.duration(report.totalMinutes)}
          </Text>
          <View style={styles.status}>
            <StatusBadge status={report.status} />
          </View>
        </>
      </TouchableRipple>
      <View style={styles.sync}>{renderSyncBadge(report)}</View>
    </View>
  );
};

export default memo(ReportLine);

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  head: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  cells: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    columnGap: "3%",
    padding: space.md,
  },
  date: { flex: 1, minWidth: 80 },
  project: { flex: 3 },
  total: { width: 88, textAlign: "right" },
  status: { flex: 1, minWidth: 116, alignItems: "flex-start" },
  sync: { width: 156, alignItems: "flex-start" },
});
