import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "../assets/theme";
import useIsWide from "../hooks/useIsWide";
import Dialog, { Scrim } from "./Dialog";
import IconButton from "./IconButton";
import Overlay from "./Overlay";
import Text from "./Text";

const FULL_HEIGHT = ["100%"];
const SLIDE = { duration: 180 };

// The library's own background and handle announce themselves in English.
const Background = ({ style }) => <View style={[style, styles.background]} />;

/**
 * A bottom sheet, or a dialog on a wide screen. Render it only while it is to show. One that `isTall`
 * keeps its height when its content changes.
 */
const Sheet = ({ title, isTall = false, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // A browser's Back may leave the screen beneath it. The sheet then waits there.
  if (!useIsFocused()) return null;

  const head = (
    <View style={styles.head}>
      <Text kind="title" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );

  if (isWide)
    return (
      <Dialog label={title} isTall={isTall} onClose={onClose}>
        {head}
        {children}
      </Dialog>
    );
  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        style={styles.sheet}
        animationConfigs={SLIDE}
        backgroundComponent={Background}
        handleComponent={null}
        enableContentPanningGesture={false}
        overDragResistanceFactor={0}
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? FULL_HEIGHT : undefined}
        topInset={insets.top + space.xxl}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          <View style={[styles.background, styles.top]}>{head}</View>
          <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      <Scrim onPress={onClose} />
    </Overlay>
  );
};

export default Sheet;

const styles = StyleSheet.create({
  sheet: {
    overflow: "hidden",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  background: { backgroundColor: colors.card },
  top: { paddingHorizontal: space.lg, paddingVertical: space.md },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  head: { flexDirection: "row", alignItems: "center", marginRight: -space.sm },
  title: { flex: 1 },
});
