import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { size, space, tones } from "../assets/theme";
import Icon from "./Icon";
import Text from "./Text";

/** A slim bar across the top of the app. */
const Banner = ({ text, icon, tone, onPress }) => {
  const { text: color, tint: backgroundColor } = tones[tone];
  const content = (
    <View role="status" style={[styles.bar, onPress && styles.target]}>
      <Icon name={icon} size={18} color={color} />
      <Text kind="label" color={color} style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color={color} />}
    </View>
  );
  return onPress ? (
    <TouchableRipple role="button" aria-label={text} onPress={onPress} style={{ backgroundColor }}>
      {content}
    </TouchableRipple>
  ) : (
    <View style={{ backgroundColor }}>{content}</View>
  );
};

export default Banner;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  target: { minHeight: size.target },
  text: { flexShrink: 1 },
});
