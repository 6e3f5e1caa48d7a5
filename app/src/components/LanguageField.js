import { LANGUAGE_NAMES } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import ChoiceField from "./ChoiceField";

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

const LanguageField = (props) => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t("common.language")}
      icon="language"
      options={LANGUAGE_OPTIONS}
      {...props}
    />
  );
};

export default LanguageField;
