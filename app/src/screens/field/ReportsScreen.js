import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, space } from "../../assets/theme";
import Chips from "../../components/Chips";
import IconButton from "../../components/IconButton";
import Screen from "../../components/Screen";
import { ReportList, useCreateReport } from "../../features/reports";
import { SyncBadge } from "../../features/transfer";
import useIsWide from "../../hooks/useIsWide";

const STATUSES = ["draft", "signed", "submitted"];
const PLUS_SIZE = 64;

const ReportsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [status, setStatus] = useState(null);
  const create = useCreateReport();
  const open = (id) => navigation.navigate("Report", { id });

  const chips = (
    <Chips
      label={t("common.field.status")}
      options={STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
      fill={!isWide}
      value={status}
      onChange={(chosen) => setStatus(chosen === status ? null : chosen)}
    />
  );
  return (
    <Screen title={t("common.tabs.Reports")} isFullWidth={isWide} hasList>
      <ReportList
        status={status}
        header={chips}
        emptyText={t(status ? "reports.noneWithStatus" : "reports.empty")}
        isTable={isWide}
        contentStyle={styles.clearOfPlus}
        onOpen={open}
        renderSyncBadge={({ syncState }) => (
          <SyncBadge state={syncState} onPress={() => navigation.navigate("Transfer")} />
        )}
      />
      <IconButton
        icon="add"
        iconSize={32}
        color={colors.card}
        label={t("reports.new")}
        onPress={() => create.isPending || create.mutate({}, { onSuccess: open })}
        style={styles.plus}
      />
    </Screen>
  );
};

export default ReportsScreen;

const styles = StyleSheet.create({
  clearOfPlus: { paddingBottom: PLUS_SIZE + 2 * space.lg },
  plus: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    width: PLUS_SIZE,
    height: PLUS_SIZE,
    backgroundColor: colors.accent,
    boxShadow: "0 4px 12px rgba(28, 25, 23, 0.3)",
  },
});
