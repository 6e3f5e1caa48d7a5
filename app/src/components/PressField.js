import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, size, space } from "../assets/theme";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import Text from "./Text";

/** A field that shows a chosen `text`, and opens the choice when pressed. */
const PressField = ({ label, text, placeholder, icon = "chevron-down", onPress, ...frame }) => (
  <FieldFrame label={label} {...frame}>
    <TouchableRipple
      role="button"
      aria-label={`${label}: ${text || placeholder}`}
      borderless
      onPress={onPress}
      style={styles.content}
    >
      <>
        <Text color={text ? colors.text : colors.placeholder} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={20} color={colors.muted} />
      </>
    </TouchableRipple>
  </FieldFrame>
);

export default PressField;

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.target,
    padding: space.md,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
});
