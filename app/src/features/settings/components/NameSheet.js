import { profileSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Field from "../../../components/Field";
import FormSheet from "../../../components/FormSheet";
import useForm from "../../../hooks/useForm";
import useChangeName from "../hooks/useChangeName";

const NameSheet = ({ displayName, onClose }) => {
  const { t } = useTranslation();
  const form = useForm(profileSchema, { displayName });
  const saving = useChangeName();

  return (
    <FormSheet title={t("settings.changeName")} {...{ form, saving, onClose }}>
      {(field) => (
        <Field
          label={t("common.field.name")}
          hint={t("settings.nameHint")}
          autoComplete="name"
          autoCapitalize="words"
          {...field("displayName")}
        />
      )}
    </FormSheet>
  );
};

export default NameSheet;
