import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { radius, size } from "../assets/theme";
import Icon from "./Icon";

const IconButton = ({ icon, label, color, iconSize = 24, style, ...props }) => (
  <TouchableRipple
    role="button"
    aria-label={label}
    borderless
    style={[styles.round, style]}
    {...props}
  >
    <Icon name={icon} size={iconSize} color={color} />
  </TouchableRipple>
);

export default IconButton;

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
