import { StyleSheet, View } from "react-native";
import { space } from "../assets/theme";

/** Things side by side, which move to a further line where they do not fit. */
const Row = ({ isSpread = false, style, ...props }) => (
  <View style={[styles.row, isSpread && styles.spread, style]} {...props} />
);

export default Row;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  spread: { justifyContent: "space-between" },
});
