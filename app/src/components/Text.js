import { StyleSheet } from "react-native";
import { Text as PaperText } from "react-native-paper";
import { type } from "../assets/theme";

/** `kind` is one of the theme's types. */
const Text = ({ kind = "body", color, style, ...props }) => (
  <PaperText style={[styles.text, type[kind], color && { color }, style]} {...props} />
);

export default Text;

// In a browser one long word would otherwise push its row off the screen.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
