import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors } from "../assets/theme";
import FieldFrame, { inputStyle } from "./FieldFrame";

/** A text field. `before` and `after` stand inside its box; other props go to the TextInput. */
const Field = ({
  label,
  hint,
  problem,
  isFaulty = Boolean(problem),
  before,
  after,
  style,
  onFocus,
  onBlur,
  ...props
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const track = (focused, listener) => (event) => {
    setIsFocused(focused);
    listener?.(event);
  };
  return (
    <FieldFrame {...{ label, hint, problem, isFaulty, isFocused, style }}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={isFaulty}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[inputStyle, props.multiline && styles.multiline]}
        {...props}
      />
      {after}
    </FieldFrame>
  );
};

export default Field;

const styles = StyleSheet.create({ multiline: { minHeight: 112, textAlignVertical: "top" } });
