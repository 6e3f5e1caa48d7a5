import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, size, space } from "../assets/theme";
import Icon from "../components/Icon";
import Text from "../components/Text";

/** A destination in the tab bar or, with its label beside the icon, in the side bar. */
const NavItem = ({ label, icon, isActive, isInSideBar = false, onPress }) => {
  const color = isActive ? colors.accentDark : colors.muted;
  return (
    <TouchableRipple
      role="tab"
      aria-selected={isActive}
      borderless
      onPress={onPress}
      style={[styles.item, isInSideBar ? styles.line : styles.tab, isActive && styles.active]}
    >
      <>
        {icon ? <Icon name={isActive ? icon : `${icon}-outline`} color={color} /> : null}
        <Text
          kind={isInSideBar ? "strong" : "small"}
          color={color}
          style={!isInSideBar && styles.centred}
        >
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
};

export default NavItem;

const styles = StyleSheet.create({
  item: { alignItems: "center", minHeight: size.target, borderRadius: radius.pill },
  tab: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 2,
    minWidth: 72,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
  line: { flexDirection: "row", gap: space.md, paddingHorizontal: space.lg },
  active: { backgroundColor: colors.tint },
  centred: { textAlign: "center" },
});
