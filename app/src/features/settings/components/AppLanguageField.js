import { useTranslation } from "react-i18next";
import LanguageField from "../../../components/LanguageField";
import useChooseLanguage from "../hooks/useChooseLanguage";

const AppLanguageField = () => {
  const { i18n } = useTranslation();
  const choose = useChooseLanguage();
  return <LanguageField value={i18n.language} onChange={choose.mutate} />;
};

export default AppLanguageField;
