import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { colors } from "../assets/theme";
import Button from "../components/Button";
import Sheet from "../components/Sheet";
import { showError } from "../components/toast";

/** A phone's own picker for a "date" or a "time". Call `open(date)`, and render `sheet`. */
const useSystemPicker = ({ mode, title, onPick }) => {
  const { t, i18n } = useTranslation();
  const [shown, setShown] = useState(null);

  // As a component, Android's dialog would open again whenever a handler changes.
  const openDialog = (value) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_, picked) => onPick(picked),
      onError: showError,
    });

  function finish() {
    setShown(null);
    onPick(shown);
  }

  const sheet = shown && (
    <Sheet title={title} onClose={() => setShown(null)}>
      <DateTimePicker
        mode={mode}
        value={shown}
        display={mode === "date" ? "inline" : "spinner"}
        locale={i18n.language === "en" ? "en-GB" : i18n.language}
        accentColor={colors.accent}
        themeVariant="light"
        onValueChange={(_, picked) => setShown(picked)}
      />
      <Button look="main" label={t("common.done")} onPress={finish} />
    </Sheet>
  );
  return { open: Platform.OS === "android" ? openDialog : setShown, sheet };
};

export default useSystemPicker;
