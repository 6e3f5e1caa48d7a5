import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../assets/theme";
import errorText from "./errorText";
import Icon from "./Icon";
import Text from "./Text";

const ICONS = { good: "checkmark-circle", waiting: "warning", failed: "alert-circle" };

/** A tinted message: a `text` in a `tone`, or an `error`. Shows nothing without either. */
const Note = ({
  error,
  text = error && errorText(error),
  tone = error ? "failed" : "neutral",
  style,
  children,
}) =>
  text ? (
    <View
      role={tone === "failed" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.note, { backgroundColor: tones[tone].tint }, style]}
    >
      <Icon name={ICONS[tone] ?? "information-circle"} color={tones[tone].text} />
      <View style={styles.content}>
        <Text color={tones[tone].text}>{text}</Text>
        {children}
      </View>
    </View>
  ) : null;

export default Note;

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: space.sm, padding: space.md, borderRadius: radius.field },
  content: { flex: 1, gap: space.sm },
});
