import { LANGUAGE_NAMES, translator } from "@oranota/domain";
import { useState } from "react";
import Button from "../../../components/Button";
import Chips from "../../../components/Chips";
import { LANGUAGE_OPTIONS } from "../../../components/LanguageField";
import Sheet from "../../../components/Sheet";

/** Chooses the customer's language, and leaves the app's alone. */
const LanguageSwitch = ({ value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const title = translator(value)("common.language");

  function choose(language) {
    setIsOpen(false);
    onChange(language);
  }

  return (
    <>
      <Button
        icon="language"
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
