import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, space } from "../assets/theme";
import IconButton from "./IconButton";
import Text from "./Text";

/** What `Screen` is to a phone, for a detail that stands beside its list. */
const DetailPane = ({ title, footer, onClose, children }) => {
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={title} style={styles.pane}>
      <View style={[styles.bar, styles.head]}>
        <Text kind="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={[styles.bar, styles.foot]}>{footer}</View> : null}
    </View>
  );
};

export default DetailPane;

const styles = StyleSheet.create({
  pane: { flex: 1, borderLeftWidth: 1, borderColor: colors.hairline },
  bar: { borderColor: colors.hairline, backgroundColor: colors.card },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderTopWidth: 1 },
});
