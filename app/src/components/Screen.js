import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, size, space } from "../assets/theme";
import useGoBack from "../hooks/useGoBack";
import IconButton from "./IconButton";
import Text from "./Text";

/**
 * The frame of a screen: a header with `actions`, a scrolling column no wider than a form, and a
 * `footer` for the main action. One that `isFullWidth` uses all of a desk's screen. One that `hasList`
 * does not scroll, and leaves that and the column to its list, which takes `columnStyle`.
 */
const Screen = ({
  title,
  subtitle,
  actions,
  footer,
  isFullWidth = false,
  hasList = false,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const isOnTop = navigation.getState().type === "stack";
  const width = isFullWidth && styles.fullWidth;
  const goBack = useGoBack();

  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <View style={[styles.column, styles.headerRow, width]}>
          {isOnTop && (
            <IconButton
              icon="arrow-back"
              label={t("common.back")}
              onPress={goBack}
              style={styles.back}
            />
          )}
          <View style={styles.fill}>
            <Text kind="title" role="heading" aria-level={1} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? <Text kind="detail">{subtitle}</Text> : null}
          </View>
          {actions}
        </View>
      </View>
      {hasList ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, width]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={[styles.column, styles.footerContent, width]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
};

export default Screen;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    width: "100%",
    maxWidth: size.form,
    alignSelf: "center",
    gap: space.md,
    padding: space.lg,
  },
  fullWidth: { maxWidth: "100%" },
  header: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  headerRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 64,
    paddingVertical: space.sm,
  },
  back: { marginLeft: -space.md },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  footerContent: { gap: space.sm, paddingVertical: space.md },
});

export const columnStyle = styles.column;
