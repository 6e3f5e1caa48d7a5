import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import useLeaveGuard from "../hooks/useLeaveGuard";
import Button from "./Button";
import Note from "./Note";
import Sheet from "./Sheet";

/**
 * A sheet that sends a `useForm` through the mutation `saving`. If that fails it says why, and keeps
 * what was typed. `children(field)` gets the form's `field`, with Enter to send. `refusedFields`
 * names the field beside which a refusal shows, by its code.
 */
const FormSheet = ({
  form,
  saving,
  saveLabel,
  refusedFields = {},
  onClose,
  onSaved = onClose,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();
  const { guard, release } = useLeaveGuard(form.isDirty);

  function save() {
    const values = !saving.isPending && form.check();
    if (!values) return;
    saving.mutate(values, {
      onSuccess(answer) {
        release();
        onSaved(answer);
      },
      onError: (error) =>
        refusedFields[error.code] && form.setProblem(refusedFields[error.code], error),
    });
  }

  // It stays while a request is under way, as a failure would have no place to show.
  const close = () => saving.isPending || guard(onClose)();

  return (
    <Sheet onClose={close} {...sheet}>
      {children((name) => ({
        ...form.field(name),
        onSubmitEditing: save,
        blurOnSubmit: Platform.OS !== "web",
      }))}
      {!refusedFields[saving.error?.code] && <Note error={saving.error} />}
      <Button
        look="main"
        label={saveLabel ?? t("common.save")}
        isBusy={saving.isPending}
        onPress={save}
      />
    </Sheet>
  );
};

export default FormSheet;
