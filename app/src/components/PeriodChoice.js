import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../assets/theme";
import Chips from "./Chips";
import DateField from "./DateField";
import { namedPeriod, nameOfPeriod } from "./periods";
import Row from "./Row";

/** Chooses `{ from, to }` by one of the `names` of periods, which also calls `onNamed`, or by dates. */
const PeriodChoice = ({ names, value, onChange, onNamed }) => {
  const { t } = useTranslation();
  // While one end is being moved, it may pass the other.
  const [reversed, setReversed] = useState(null);
  const { from, to } = reversed ?? value;

  function choose(period) {
    const isReversed = period.from > period.to;
    setReversed(isReversed ? period : null);
    if (!isReversed) onChange(period);
  }

  function chooseNamed(name) {
    choose(namedPeriod(name));
    onNamed?.();
  }

  return (
    <Row isSpread style={styles.choice}>
      <Chips
        label={t("inbox.period.title")}
        options={names.map((name) => ({ value: name, label: t(`inbox.period.${name}`) }))}
        value={nameOfPeriod({ from, to }, names)}
        onChange={chooseNamed}
        style={styles.names}
      />
      <View style={styles.dates}>
        <DateField
          label={t("inbox.period.from")}
          value={from}
          onChange={(date) => choose({ from: date, to })}
          style={styles.date}
        />
        <DateField
          label={t("inbox.period.to")}
          value={to}
          problem={reversed && { code: "END_BEFORE_START" }}
          onChange={(date) => choose({ from, to: date })}
          style={styles.date}
        />
      </View>
    </Row>
  );
};

export default PeriodChoice;

const styles = StyleSheet.create({
  choice: { alignItems: "flex-end", gap: space.md },
  names: { flexShrink: 1 },
  dates: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 330,
    maxWidth: 440,
    gap: space.sm,
  },
  date: { flex: 1 },
});
