import { signInSchema } from "@oranota/domain";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Logo from "../../components/Logo";
import Note from "../../components/Note";
import Screen from "../../components/Screen";
import {
  AccountFields,
  PasswordField,
  useChoosesServer,
  useSignIn,
  useVisitorForm,
} from "../../features/auth";

const SignInScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const isPhoneApp = useChoosesServer();
  const form = useVisitorForm(signInSchema, { ...route.params, password: "" });
  const { password, ...account } = form.values;
  const passwordInput = useRef(null);
  const signIn = useSignIn();

  function send() {
    const credentials = form.check();
    if (credentials && !signIn.isPending) signIn.mutate(credentials);
  }

  return (
    <Screen title={t("auth.signIn")} actions={<Logo size={40} />}>
      <Card role="form">
        <AccountFields
          form={form}
          onSubmit={() => (password ? send() : passwordInput.current.focus())}
        />
        <PasswordField ref={passwordInput} onSubmitEditing={send} {...form.field("password")} />
        <Note error={signIn.error} />
        <Button look="main" label={t("auth.signIn")} isBusy={signIn.isPending} onPress={send} />
      </Card>
      <Button
        look="plain"
        label={t("auth.forgotPassword")}
        onPress={() => navigation.navigate("ForgotPassword", account)}
      />
      {isPhoneApp && (
        <Button
          look="plain"
          label={t("auth.haveLink")}
          onPress={() => navigation.navigate("Invitation")}
        />
      )}
    </Screen>
  );
};

export default SignInScreen;
