import { calendarDate } from "@oranota/domain";
import useFormats from "../hooks/useFormats";
import useSystemPicker from "../hooks/useSystemPicker";
import PressField from "./PressField";

/** `value` and what `onChange` gets are calendar dates. */
const DateField = ({ value, onChange, ...frame }) => {
  const formats = useFormats();
  const picker = useSystemPicker({
    mode: "date",
    title: frame.label,
    onPick: (picked) => onChange(calendarDate(picked)),
  });
  return (
    <>
      <PressField
        text={value && formats.day(value)}
        placeholder=""
        icon="calendar-outline"
        onPress={() => picker.open(value ? new Date(`${value}T12:00`) : new Date())}
        {...frame}
      />
      {picker.sheet}
    </>
  );
};

export default DateField;
