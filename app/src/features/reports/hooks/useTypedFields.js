import { isBlankRow, typeInto } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import useDraftValue from "./useDraftValue";

// An iPhone's decimal pad has neither a colon nor both separators.
const KEYPAD = Platform.select({ ios: "numbers-and-punctuation", default: "decimal-pad" });

/**
 * The times and numbers of a row. `field(name)` gives a Field's props: it shows what is being typed, and
 * once it is left, how that was read. `problems` wait for that too, and empty fields for Sign or Submit.
 * `onType(rowOf, before)` also gets the row as it was before the first keystroke.
 */
const useTypedFields = ({ draft, row, problemsOf, onType, onTyped }) => {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(null);
  const isChecked = useDraftValue(draft, (state) => state.isChecked);
  const settled = typing?.before ?? row;
  const problems = (isBlankRow(row) ? [] : problemsOf(row)).filter(
    ({ field, code }) =>
      (isChecked || code !== "REQUIRED") &&
      problemsOf(settled).some((known) => known.field === field && known.code === code),
  );

  function field(name, format = String) {
    const stored = row.typed?.[name] ?? (row[name] === null ? "" : format(row[name]));
    // A value that arrives from another device takes the place of the typed text.
    const isTyped = typing?.name === name && typeInto(row, name, typing.text)[name] === row[name];
    return {
      label: t(`common.field.${name}`),
      value: isTyped ? typing.text : stored,
      isFaulty: problems.some((problem) => problem.field === name),
      keyboardType: KEYPAD,
      autoCorrect: false,
      selectTextOnFocus: Platform.OS !== "web",
      onChangeText(text) {
        setTyping({ name, text, before: settled });
        onType((current) => typeInto(current, name, text), settled);
      },
      onBlur() {
        setTyping(null);
        if (typing) onTyped?.(name);
      },
    };
  }

  return { field, problems, settled };
};

export default useTypedFields;
