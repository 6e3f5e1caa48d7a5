import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../assets/theme";
import Icon from "./Icon";
import Text from "./Text";

const Badge = ({ label, icon, tone = "neutral" }) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
    {icon ? <Icon name={icon} size={14} color={tones[tone].text} /> : null}
    <Text kind="small" color={tones[tone].text}>
      {label}
    </Text>
  </View>
);

export default Badge;

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
