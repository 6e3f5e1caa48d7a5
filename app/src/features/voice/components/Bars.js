import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../assets/theme";

const BAR_WIDTH = 3;

/** A bar for each level, as high as `height` at `loudest`. The first `litCount` have the accent. */
const Bars = ({ levels, height, loudest = 100, litCount = levels.length }) => (
  <View aria-hidden style={[styles.bars, { height }]}>
    {levels.map((level, index) => (
      <View
        key={index}
        style={[
          styles.bar,
          index < litCount && styles.lit,
          // Levels are decibels, in which words and the gaps between them lie close together.
          { height: Math.max(BAR_WIDTH, Math.round(height * (level / loudest) ** 2)) },
        ]}
      />
    ))}
  </View>
);

export default memo(Bars);

const styles = StyleSheet.create({
  bars: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.pill, backgroundColor: colors.outline },
  lit: { backgroundColor: colors.accent },
});
