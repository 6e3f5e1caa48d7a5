import { changePasswordSchema } from "@oranota/domain";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { showError, showResult } from "../../components/toast";
import { PasswordField, useChangePassword } from "../../features/auth";
import useForm from "../../hooks/useForm";
import useGoBack from "../../hooks/useGoBack";

const ChangePasswordScreen = () => {
  const { t } = useTranslation();
  const form = useForm(changePasswordSchema, { currentPassword: "", password: "" });
  const newInput = useRef(null);
  const goBack = useGoBack();
  const change = useChangePassword();

  function save() {
    const passwords = form.check();
    if (!passwords || change.isPending) return;
    change.mutate(passwords, {
      onSuccess() {
        showResult(t("auth.passwordChanged"));
        goBack();
      },
      onError: (error) =>
        error.code === "WRONG_PASSWORD"
          ? form.setProblem("currentPassword", error)
          : showError(error),
    });
  }

  return (
    <Screen title={t("auth.changePassword")}>
      <Card role="form">
        <PasswordField
          label={t("auth.currentPassword")}
          enterKeyHint="next"
          onSubmitEditing={() => newInput.current.focus()}
          {...form.field("currentPassword")}
        />
        <PasswordField ref={newInput} isNew onSubmitEditing={save} {...form.field("password")} />
        <Text kind="detail">{t("auth.endsOtherSignIns")}</Text>
        <Button look="main" label={t("common.save")} isBusy={change.isPending} onPress={save} />
      </Card>
    </Screen>
  );
};

export default ChangePasswordScreen;
