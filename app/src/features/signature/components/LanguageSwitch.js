import { LANGUAGE_NAMES, translator } from "@oranota/domain";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import Button from "../../../components/Button";
import Chips from "../../../components/Chips";
import { LANGUAGE_OPTIONS } from "../../../components/LanguageField";
import Sheet from "../../../components/Sheet";

// On a narrower phone the screen's title needs the room.
const ICON_FROM_WIDTH = 360;

/** Chooses the customer's language, and leaves the app's alone. */
const LanguageSwitch = ({ value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const { width } = useWindowDimensions();
  const title = translator(value)("common.language");

  function choose(language) {
    setIsOpen(false);
    onChange(language);
  }

  return (
    <>
      <Button
        icon={width >= ICON_FROM_WIDTH ? "language" : null}
        label={LANGUAGE_NAMES[value]}
        aria-label={`${title}: ${LANGUAGE_NAMES[value]}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Chips label={title} options={LANGUAGE_OPTIONS} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
};

export default LanguageSwitch;
