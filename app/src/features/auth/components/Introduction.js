import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../assets/theme";
import Icon from "../../../components/Icon";
import Logo from "../../../components/Logo";
import Text from "../../../components/Text";
import useIsWide from "../../../hooks/useIsWide";

const ICONS = {
  offline: "cloud-offline-outline",
  media: "mic-outline",
  signature: "create-outline",
};

/** What Oranota is, for somebody who opens it for the first time. */
const Introduction = ({ style }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <LinearGradient
      colors={[colors.accent, colors.accentDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, isWide && styles.widePanel, style]}
    >
      <View style={styles.line}>
        <View style={styles.ring}>
          <Logo size={48} />
        </View>
        <Text kind="title" role="heading" aria-level={1} color={colors.card}>
          {t("common.appName")}
        </Text>
      </View>
      <View style={styles.promises}>
        <Text kind="title" color={colors.card} style={[styles.claim, isWide && styles.wideClaim]}>
          {t("auth.claim")}
        </Text>
        {Object.entries(ICONS).map(([promise, icon]) => (
          <View key={promise} style={styles.line}>
            <Icon name={icon} color={colors.tint} />
            <Text color={colors.card} style={styles.fill}>
              {t(`auth.promise.${promise}`)}
            </Text>
          </View>
        ))}
      </View>
    </LinearGradient>
  );
};

export default Introduction;

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.sheet,
  },
  widePanel: { padding: 2 * space.xl },
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  ring: { padding: 2, borderRadius: 14, backgroundColor: colors.card },
  promises: { gap: space.md },
  claim: { marginBottom: space.xs, fontSize: 28, lineHeight: 34 },
  wideClaim: { marginBottom: space.lg, fontSize: 48, lineHeight: 54 },
  fill: { flex: 1 },
});
