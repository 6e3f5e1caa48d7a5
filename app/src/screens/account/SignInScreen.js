import { signInSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Field from "../../components/Field";
import Note from "../../components/Note";
import Screen from "../../components/Screen";
import { useSignIn } from "../../features/auth";
import useForm from "../../hooks/useForm";

const SignInScreen = () => {
  const { t } = useTranslation();
  const form = useForm(signInSchema, { email: "", password: "" });
  const signIn = useSignIn();

  function send() {
    const credentials = form.check();
    if (credentials) signIn.mutate(credentials);
  }

  return (
    <Screen title={t("auth.signIn")}>
      <Card>
        <Field
          label={t("common.field.email")}
          inputMode="email"
          autoCapitalize="none"
          {...form.field("email")}
        />
        <Field
          label={t("auth.password")}
          secureTextEntry
          onSubmitEditing={send}
          {...form.field("password")}
        />
        <Note error={signIn.error} />
        <Button look="main" label={t("auth.signIn")} isBusy={signIn.isPending} onPress={send} />
      </Card>
    </Screen>
  );
};

export default SignInScreen;
