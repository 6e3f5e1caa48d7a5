import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, size, space, tones } from "../assets/theme";
import catchFocus from "./catchFocus";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Text from "./Text";

const LOOKS = {
  main: { text: colors.card, tint: colors.accent },
  tinted: tones.accent,
  danger: tones.failed,
  plain: { text: colors.accentDark, tint: "transparent" },
};

/** A pill whose label wraps, where Paper's would cut a long translation off. */
const Button = ({
  label,
  icon,
  look = "tinted",
  isBusy = false,
  disabled = false,
  style,
  ...props
}) => {
  const { text, tint } = disabled ? tones.neutral : LOOKS[look];
  const pill = useRef(null);
  useEffect(() => (isBusy ? () => catchFocus(pill.current) : undefined), [isBusy]);
  return (
    <TouchableRipple
      ref={pill}
      role="button"
      borderless
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.pill, look === "main" && styles.main, { backgroundColor: tint }, style]}
      {...props}
    >
      <View style={styles.content}>
        {isBusy && <Spinner aria-hidden color={text} />}
        {icon && !isBusy ? <Icon name={icon} size={20} color={text} /> : null}
        <Text kind="strong" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
};

export default Button;

const styles = StyleSheet.create({
  pill: {
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  main: { minHeight: size.mainAction },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
  label: { flexShrink: 1, textAlign: "center" },
});
