import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../assets/theme";
import Card from "../../../components/Card";
import Loaded from "../../../components/Loaded";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import useChartLibrary from "../hooks/useChartLibrary";
import { axisFor } from "../lib/charts";

const HEIGHT = 160;
const AXIS_WIDTH = 44;
const WIDEST_BAR = 48;
const WIDEST_SLOT = 160;
const ROOM = { name: 88, value: 56, number: 28 };

/**
 * `bars` are `{ name, minutes }`. Those that `areNumbered` move closer until all fit, and give up labels
 * on the way. Others keep room for their names, and scroll.
 */
const HoursChart = ({ title, note, bars, areNumbered = false }) => {
  const formats = useFormats();
  const library = useChartLibrary();
  const [width, setWidth] = useState(0);

  const edge = areNumbered ? ROOM.number / 2 : 0;
  const fitting = Math.min((width - AXIS_WIDTH - 2 * edge) / bars.length, WIDEST_SLOT);
  const slot = areNumbered ? fitting : Math.max(fitting, ROOM.name);
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR);
  const spacing = slot - barWidth;
  const centredOn = (beneath, own) => ({ width: own, marginHorizontal: (beneath - own) / 2 });

  const label = (text, frame, color) => (
    <View style={frame}>
      <Text kind="small" color={color} numberOfLines={3} style={styles.label}>
        {text}
      </Text>
    </View>
  );
  const data = bars.map(({ name, minutes }, index) => ({
    value: minutes / 60,
    labelComponent: () =>
      index % Math.ceil(ROOM.number / slot) === 0 &&
      label(name, centredOn(slot, Math.max(slot - 4, ROOM.number)), colors.muted),
    topLabelComponent: () =>
      slot >= ROOM.value &&
      minutes > 0 &&
      label(formats.hours(minutes), centredOn(barWidth, slot), colors.text),
  }));

  return (
    <Card title={title} aside={note && <Text kind="detail">{note}</Text>}>
      <Loaded query={library}>
        {({ BarChart }) => (
          <View
            role="img"
            aria-label={title}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.chart}
          >
            {width > 0 && (
              <BarChart
                {...{ data, barWidth, spacing }}
                {...axisFor(Math.max(...data.map(({ value }) => value)))}
                width={width - AXIS_WIDTH}
                height={HEIGHT}
                initialSpacing={edge + spacing / 2}
                endSpacing={0}
                disablePress
                disableScroll={slot === fitting}
                showScrollIndicator
                frontColor={colors.accent}
                barBorderTopLeftRadius={4}
                barBorderTopRightRadius={4}
                rulesType="solid"
                rulesColor={colors.hairline}
                xAxisColor={colors.outline}
                xAxisTextNumberOfLines={areNumbered ? 1 : 3}
                yAxisThickness={0}
                yAxisExtraHeight={24}
                yAxisLabelWidth={AXIS_WIDTH}
                yAxisTextStyle={styles.axis}
                formatYLabel={(hours) => formats.number(Number(hours))}
              />
            )}
          </View>
        )}
      </Loaded>
    </Card>
  );
};

export default HoursChart;

const styles = StyleSheet.create({
  chart: { minHeight: HEIGHT, overflow: "hidden" },
  label: { fontWeight: "500", textAlign: "center" },
  axis: { fontSize: 12, color: colors.muted },
});
