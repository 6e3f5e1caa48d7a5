import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colors, radius, size, space, tones } from "../assets/theme";
import Icon from "./Icon";
import { AboveOverlays } from "./Overlay";
import Text from "./Text";

const CLEAR_OF_HEADER = 72;
const CLEAR_OF_BUTTONS = 156;

// Dark, so that it cannot be taken for a note of the screen beneath.
const Message = ({ text, icon, role, backgroundColor }) =>
  text ? (
    <View role={role} aria-live="polite" style={[styles.toast, { backgroundColor }]}>
      <Icon name={icon} color={colors.card} />
      <Text color={colors.card} style={styles.text}>
        {text}
      </Text>
    </View>
  ) : null;

const LOOKS = {
  success: ({ text1 }) => (
    <Message text={text1} icon="checkmark-circle" role="status" backgroundColor={colors.text} />
  ),
  error: ({ text1 }) => (
    <Message text={text1} icon="alert-circle" role="alert" backgroundColor={tones.failed.text} />
  ),
};

const Toasts = () => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AboveOverlays>
      <Toast
        config={LOOKS}
        topOffset={top + CLEAR_OF_HEADER}
        bottomOffset={bottom + CLEAR_OF_BUTTONS}
        swipeable={false}
      />
    </AboveOverlays>
  );
};

export default Toasts;

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    gap: space.sm,
    width: "92%",
    maxWidth: size.dialog,
    padding: space.md,
    borderRadius: radius.field,
    pointerEvents: "none",
  },
  text: { flex: 1 },
});
