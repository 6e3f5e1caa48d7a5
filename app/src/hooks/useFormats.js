import { formatsFor } from "@oranota/domain";
import { useTranslation } from "react-i18next";

const useFormats = () => formatsFor(useTranslation().i18n.language);

export default useFormats;
