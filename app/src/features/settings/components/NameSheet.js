import { profileSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Field from "../../../components/Field";
import Sheet from "../../../components/Sheet";
import useForm from "../../../hooks/useForm";
import useLeaveGuard from "../../../hooks/useLeaveGuard";
import useChangeName from "../hooks/useChangeName";

const NameSheet = ({ displayName, onClose }) => {
  const { t } = useTranslation();
  const form = useForm(profileSchema, { displayName });
  const { guard } = useLeaveGuard(form.isDirty);
  const changeName = useChangeName();

  function save() {
    const profile = form.check();
    if (profile) changeName.mutate(profile, { onSuccess: onClose });
  }

  return (
    <Sheet title={t("settings.changeName")} onClose={guard(onClose)}>
      <Field
        label={t("common.field.name")}
        hint={t("settings.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={save}
        {...form.field("displayName")}
      />
      <Button look="main" label={t("common.save")} isBusy={changeName.isPending} onPress={save} />
    </Sheet>
  );
};

export default NameSheet;
