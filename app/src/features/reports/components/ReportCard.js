import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../../assets/theme";
import Card from "../../../components/Card";
import StatusBadge from "../../../components/StatusBadge";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";

const ReportCard = ({ report, onOpen, renderSyncBadge }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View>
      <Card onPress={() => onOpen(report.id)}>
        <View>
          <View style={styles.top}>
            <Text kind="heading" numberOfLines={2} style={styles.project}>
              {report.projectName ?? t("common.noProject")}
            </Text>
            <Text kind="strong">{formats.duration(report.totalMinutes)}</Text>
          </View>
          <Text kind="detail">{`${formats.day(report.date)} · ${t(`common.type.${report.type}`)}`}</Text>
        </View>
        <View style={styles.status}>
          <StatusBadge status={report.status} />
        </View>
      </Card>
      <View style={styles.sync}>{renderSyncBadge(report)}</View>
    </View>
  );
};

export default memo(ReportCard);

const styles = StyleSheet.create({
  top: { flexDirection: "row", gap: space.md },
  project: { flex: 1 },
  status: { alignSelf: "flex-start", maxWidth: "45%" },
  // The badge may be a button of its own, so it lies over the card and not in it.
  sync: {
    position: "absolute",
    right: space.lg,
    bottom: space.xs + 1,
    maxWidth: "50%",
    minHeight: size.target,
    justifyContent: "center",
    pointerEvents: "box-none",
  },
});
