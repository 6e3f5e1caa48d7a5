import { dateField } from "@oranota/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";
import { colors, radius, space } from "../assets/theme";
import useFormats from "../hooks/useFormats";
import FieldFrame, { inputStyle } from "./FieldFrame";
import Icon from "./Icon";
import Text from "./Text";

/** A browser writes the date in its own language, so the app's wording covers it until a key is used. */
const DateField = ({ value, onChange, problem, ...frame }) => {
  const formats = useFormats();
  const [isFocused, setIsFocused] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  // On the way to 2027 the browser reports the years 2, 20 and 202.
  const [unfinished, setUnfinished] = useState(null);

  const input = createElement("input", {
    type: "date",
    min: "2000-01-01",
    max: "2099-12-31",
    value: unfinished ?? value ?? "",
    "aria-label": frame.label,
    style: [inputStyle, styles.input],
    onChange({ target }) {
      const isDate = dateField.safeParse(target.value).success;
      setUnfinished(isDate ? null : target.value);
      if (isDate) onChange(target.value);
    },
    onClick: ({ target }) => isTyping || target.showPicker(),
    onKeyUp: () => setIsTyping(true),
    onFocus: () => setIsFocused(true),
    // The field goes back to the date that counts, so that it never shows another.
    onBlur() {
      setIsFocused(false);
      setIsTyping(false);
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
      {!isTyping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
          <Text numberOfLines={1}>{value ? formats.date(value) : ""}</Text>
          <Icon name="calendar-outline" size={20} color={colors.muted} />
        </View>
      )}
    </FieldFrame>
  );
};

export default DateField;

const styles = StyleSheet.create({
  input: {
    boxSizing: "border-box",
    borderWidth: 0,
    backgroundColor: "transparent",
    fontFamily: "System",
    cursor: "pointer",
  },
  cover: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
});
