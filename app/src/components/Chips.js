import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, size, space } from "../assets/theme";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** A choice of one among a few `options`, each `{ value, label }`. Those that `fill` share the whole line. */
const Chips = ({ label, options, value, onChange, fill = false, style }) => (
  <Row role="group" aria-label={label} style={style}>
    {options.map((option) => {
      const isChosen = option.value === value;
      return (
        <TouchableRipple
          key={option.value}
          role="button"
          aria-pressed={isChosen}
          accessibilityState={{ selected: isChosen }}
          borderless
          onPress={() => onChange(option.value)}
          style={[styles.chip, fill && styles.filling, isChosen && styles.chosen]}
        >
          <>
            {isChosen && <Icon name="checkmark" size={16} color={colors.accentDark} />}
            <Text kind="label" color={isChosen ? colors.accentDark : colors.text}>
              {option.label}
            </Text>
          </>
        </TouchableRipple>
      );
    })}
  </Row>
);

export default Chips;

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  filling: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.xs },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
});
