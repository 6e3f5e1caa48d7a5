import { dateField } from "@oranota/domain";
import { useState } from "react";
import { unstable_createElement as createElement } from "react-native-web";
import FieldFrame, { inputStyle } from "./FieldFrame";

const DateField = ({ value, onChange, problem, ...frame }) => {
  const [isFocused, setIsFocused] = useState(false);
  // On the way to 2027 the browser reports the years 2, 20 and 202.
  const [unfinished, setUnfinished] = useState(null);

  const input = createElement("input", {
    type: "date",
    min: "2000-01-01",
    max: "2099-12-31",
    value: unfinished ?? value ?? "",
    "aria-label": frame.label,
    style: [
      inputStyle,
      {
        boxSizing: "border-box",
        borderWidth: 0,
        backgroundColor: "transparent",
        fontFamily: "System",
      },
    ],
    onChange({ target }) {
      const isDate = dateField.safeParse(target.value).success;
      setUnfinished(isDate ? null : target.value);
      if (isDate) onChange(target.value);
    },
    onFocus: () => setIsFocused(true),
    // The field goes back to the date that counts, so that it never shows another.
    onBlur() {
      setIsFocused(false);
      setUnfinished(null);
    },
  });
  return (
    <FieldFrame
      isFocused={isFocused}
      problem={unfinished === null ? problem : { code: "DATE_INVALID" }}
      {...frame}
    >
      {input}
    </FieldFrame>
  );
};

export default DateField;
