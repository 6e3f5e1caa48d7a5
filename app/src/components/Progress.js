import { StyleSheet, View } from "react-native";
import { colors, radius } from "../assets/theme";

/** A bar for a `share` from 0 to 1. */
const Progress = ({ label, share }) => {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
};

export default Progress;

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  done: { height: "100%", backgroundColor: colors.accent },
});
