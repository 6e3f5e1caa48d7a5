import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors } from "../../../assets/theme";
import Field from "../../../components/Field";
import IconButton from "../../../components/IconButton";
import useFormats from "../../../hooks/useFormats";
import useSystemPicker from "../../../hooks/useSystemPicker";

// The picker wants a date. On this one no clocks change, so it has every time of day.
const PLAIN_DAY = "2024-01-15";

/** A time to type, or to pick on the phone's clock, which opens at `time`. */
const TimeField = ({ time, onPick, ...field }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const picker = useSystemPicker({
    mode: "time",
    title: field.label,
    onPick: (picked) => onPick(formats.time(picked)),
  });
  const clock = (
    <IconButton
      icon="time-outline"
      color={colors.accent}
      label={t("reports.pickTime", { field: field.label })}
      onPress={() => picker.open(new Date(`${PLAIN_DAY}T${time}`))}
    />
  );
  return (
    <>
      <Field after={clock} style={styles.field} {...field} />
      {picker.sheet}
    </>
  );
};

export default TimeField;

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 132 } });
