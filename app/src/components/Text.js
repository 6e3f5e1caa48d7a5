import { Text as NativeText, StyleSheet } from "react-native";
import { colors, paperTheme, type } from "../assets/theme";

/** `kind` is one of the theme's types. */
const Text = ({ kind = "body", color, style, ...props }) => (
  <NativeText style={[styles.text, styles[kind], color && { color }, style]} {...props} />
);

export default Text;

// Paper's Text sets its font inline, which a browser has to work out anew for every text.
const styles = StyleSheet.create({
  text: {
    ...paperTheme.fonts.default,
    color: colors.text,
    textAlign: "left",
    // In a browser one long word would otherwise push its row off the screen.
    minWidth: 0,
  },
  ...type,
});
