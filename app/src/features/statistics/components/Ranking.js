import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../assets/theme";
import Card from "../../../components/Card";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import HoursChart from "./HoursChart";

const MOST_BARS = 10;

/** The highest of `sums` as numbered bars. Names would not fit beneath them, and stand in a list. */
const Ranking = ({ title, sums }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const bars = sums.slice(0, MOST_BARS).map((sum, index) => ({ ...sum, number: index + 1 }));
  return (
    <Card title={title}>
      <Row style={styles.halves}>
        <HoursChart label={title} bars={bars} style={styles.half} />
        <View role="list" aria-label={title} style={styles.half}>
          {bars.map(({ number, name, minutes }) => (
            <View key={number} role="listitem" style={styles.line}>
              <Text kind="detail" style={styles.number}>
                {number}
              </Text>
              <Text style={styles.name}>{name}</Text>
              <Text kind="strong">{formats.hours(minutes)}</Text>
            </View>
          ))}
        </View>
      </Row>
      {sums.length > MOST_BARS && (
        <Text kind="detail">{t("statistics.highest", { shown: MOST_BARS, all: sums.length })}</Text>
      )}
    </Card>
  );
};

export default Ranking;

const styles = StyleSheet.create({
  halves: { columnGap: space.xl },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: space.xs },
  line: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  number: { minWidth: 20, textAlign: "right" },
  name: { flex: 1 },
});
