import { StyleSheet, View } from "react-native";
import { colors, radius, size, space, tones, type } from "../assets/theme";
import errorText from "./errorText";
import Text from "./Text";

export const FieldMessage = ({ text }) => (
  <Text kind="detail" role="alert" color={tones.failed.text}>
    {text}
  </Text>
);

/**
 * The label, box and message that every kind of field has. `problem` is `{ code }`; `isFaulty` alone
 * marks a field whose message stands elsewhere.
 */
const FieldFrame = ({
  label,
  hint,
  problem,
  isFaulty = Boolean(problem),
  isFocused,
  style,
  children,
}) => (
  <View style={[styles.frame, style]}>
    {label ? <Text kind="label">{label}</Text> : null}
    <View style={[styles.box, isFocused && styles.focused, isFaulty && styles.faulty]}>
      {children}
    </View>
    {problem && <FieldMessage text={errorText(problem)} />}
    {hint && !problem ? <Text kind="detail">{hint}</Text> : null}
  </View>
);

export default FieldFrame;

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  faulty: { borderColor: tones.failed.text },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: space.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});

export const inputStyle = styles.input;
