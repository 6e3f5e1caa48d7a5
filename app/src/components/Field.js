import { useState } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import { colors } from "../assets/theme";
import FieldFrame, { inputStyle } from "./FieldFrame";

// In a browser a multiline field starts two lines high, and on a phone `rows` would keep it from growing.
const WRAPPING = { multiline: true, blurOnSubmit: true, rows: Platform.select({ web: 1 }) };

/**
 * A text field. `before` and `after` stand inside its box, and one that `wraps` is a line that grows with
 * its text. Other props go to the TextInput.
 */
const Field = ({
  label,
  hint,
  problem,
  isFaulty = Boolean(problem),
  before,
  after,
  wraps = false,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const track = (focused, listener) => (event) => {
    setIsFocused(focused);
    listener?.(event);
  };

  // In a phone's sheet a new `value` comes one render late, and meanwhile the input would undo the key.
  const [echo, setEcho] = useState(null);
  if (echo && echo.before !== value) setEcho(null);
  function type(text) {
    setEcho({ before: value, text });
    onChangeText(text);
  }

  return (
    <FieldFrame {...{ label, hint, problem, isFaulty, isFocused, style }}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={isFaulty}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        value={echo?.text ?? value}
        onChangeText={type}
        // It grows, and iOS follows the cursor only in the nearest view that scrolls.
        scrollEnabled={false}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[
          inputStyle,
          (wraps || props.multiline) && styles.growing,
          props.multiline && styles.multiline,
        ]}
        {...(wraps && WRAPPING)}
        {...props}
      />
      {after}
    </FieldFrame>
  );
};

export default Field;

const styles = StyleSheet.create({
  growing: Platform.select({ web: { fieldSizing: "content" }, default: {} }),
  multiline: { minHeight: 112, textAlignVertical: "top" },
});
