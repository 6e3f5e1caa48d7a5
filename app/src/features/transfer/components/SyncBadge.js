import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { radius, size } from "../../../assets/theme";
import Badge from "../../../components/Badge";

const LOOKS = {
  synced: { tone: "good", icon: "cloud-done-outline" },
  pending: { tone: "waiting", icon: "time-outline" },
  failed: { tone: "failed", icon: "alert-circle-outline" },
  local: { tone: "neutral", icon: "phone-portrait-outline" },
};

/** A report's `syncState`. While something waits, `onPress` makes it a button. */
const SyncBadge = ({ state, onPress }) => {
  const { t } = useTranslation();
  const badge = <Badge label={t(`transfer.state.${state}`)} {...LOOKS[state]} />;
  if (!onPress || state === "synced" || state === "local") return badge;
  return (
    <TouchableRipple role="button" borderless onPress={onPress} style={styles.target}>
      {badge}
    </TouchableRipple>
  );
};

export default SyncBadge;

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: "center", borderRadius: radius.field },
});
