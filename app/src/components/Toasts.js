import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { size } from "../assets/theme";
import Note from "./Note";
import { AboveOverlays } from "./Overlay";

const LOOKS = {
  success: ({ text1 }) => <Note tone="good" text={text1} style={styles.toast} />,
  error: ({ text1 }) => <Note tone="failed" text={text1} style={styles.toast} />,
};

const CLEAR_OF_HEADER = 72;
const CLEAR_OF_BUTTONS = 156;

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
  // Taps go through to what lies beneath.
  toast: {
    width: "92%",
    maxWidth: size.dialog,
    boxShadow: "0 4px 16px rgba(28, 25, 23, 0.2)",
    pointerEvents: "none",
  },
});
