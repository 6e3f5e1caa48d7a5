import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../assets/theme";
import Loaded from "../../../components/Loaded";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import useChartLibrary from "../hooks/useChartLibrary";
import { axisFor } from "../lib/charts";

const HEIGHT = 180;
const WIDTH = { axis: 44, edge: 12, bar: 48, slot: 96, hours: 56, number: 24 };

const Label = ({ text, width, beside }) => (
  <View style={{ width, marginHorizontal: (beside - width) / 2 }}>
    <Text kind="detail" style={styles.label}>
      {text}
    </Text>
  </View>
);

const Bars = ({ BarChart, bars, width }) => {
  const formats = useFormats();
  // The library puts the first edge in twice.
  const slot = Math.min((width - WIDTH.axis - 3 * WIDTH.edge) / bars.length, WIDTH.slot);
  const barWidth = Math.min(slot * 0.7, WIDTH.bar);
  const data = bars.map(({ number, minutes }, index) => ({
    value: minutes / 60,
    labelComponent: () =>
      index % Math.ceil((WIDTH.number - 4) / slot) === 0 && (
        <Label text={number} width={WIDTH.number} beside={slot} />
      ),
    topLabelComponent: () =>
      slot >= WIDTH.hours &&
      minutes > 0 && <Label text={formats.hours(minutes)} width={slot} beside={barWidth} />,
  }));

  return (
    <BarChart
      data={data}
      {...axisFor(Math.max(...data.map(({ value }) => value)))}
      width={width - WIDTH.axis}
      height={HEIGHT}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={WIDTH.edge}
      endSpacing={0}
      disablePress
      disableScroll
      frontColor={colors.accent}
      barBorderTopLeftRadius={4}
      barBorderTopRightRadius={4}
      rulesType="solid"
      rulesColor={colors.hairline}
      xAxisColor={colors.outline}
      yAxisThickness={0}
      yAxisExtraHeight={24}
      yAxisLabelWidth={WIDTH.axis}
      yAxisTextStyle={styles.label}
      formatYLabel={(hours) => formats.number(Number(hours))}
    />
  );
};

/** `bars` are `{ number, minutes }`. They move closer until all fit, and give up labels on the way. */
const HoursChart = ({ label, bars, style }) => {
  const library = useChartLibrary();
  const [width, setWidth] = useState(0);
  return (
    <View style={style} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Loaded query={library}>
        {({ BarChart }) => (
          <View accessible role="img" aria-label={label} style={styles.chart}>
            {width > 0 && <Bars {...{ BarChart, bars, width }} />}
          </View>
        )}
      </Loaded>
    </View>
  );
};

export default HoursChart;

const styles = StyleSheet.create({
  chart: { minHeight: HEIGHT, overflow: "hidden" },
  label: { fontSize: 12, color: colors.muted, textAlign: "center" },
});
