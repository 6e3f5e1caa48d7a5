import { useTranslation } from "react-i18next";
import Field from "../../../components/Field";
import useChoosesServer from "../hooks/useChoosesServer";

/** The fields of a `useVisitorForm` that say which account is meant. */
const AccountFields = ({ form, onSubmit }) => {
  const { t } = useTranslation();
  const verbatim = { autoCapitalize: "none", autoCorrect: false };
  return (
    <>
      {useChoosesServer() && (
        <Field
          label={t("auth.server")}
          hint={t("auth.serverHint")}
          inputMode="url"
          {...verbatim}
          {...form.field("server")}
        />
      )}
      <Field
        label={t("common.field.email")}
        inputMode="email"
        autoComplete="username"
        onSubmitEditing={onSubmit}
        {...verbatim}
        {...form.field("email")}
      />
    </>
  );
};

export default AccountFields;
