import { StyleSheet, View } from "react-native";
import { colors, radius, size, space } from "../assets/theme";
import Icon from "./Icon";
import Text from "./Text";

/** Stands where there is nothing to show, and says what to do next. */
const NothingHere = ({ icon, text, children }) => (
  <View style={styles.middle}>
    <View style={styles.disc}>
      <Icon name={icon} size={36} color={colors.accent} />
    </View>
    <Text color={colors.muted} style={styles.text}>
      {text}
    </Text>
    {children}
  </View>
);

export default NothingHere;

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.xxl,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  text: { maxWidth: size.dialog, textAlign: "center" },
});
