import { useEffect } from "react";
import { Platform } from "react-native";

export const picker = {
  /** The options of the picker that shows, if one does. */
  shown: null,

  /** Android's dialog closes with the choice. On iOS the picker stays. */
  choose(date) {
    const { onValueChange } = picker.shown;
    if (Platform.OS === "android") picker.shown = null;
    onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  },
};

beforeEach(() => void (picker.shown = null));

function show(options) {
  if (Number.isNaN(options.value.getTime())) throw new Error("The picker needs a valid date");
  picker.shown = options;
  return () => void (picker.shown = null);
}

export const DateTimePickerAndroid = {
  open: (options) => void (Platform.OS === "android" && show(options)),
};

export default function DateTimePicker(options) {
  useEffect(() => show(options));
  return null;
}
