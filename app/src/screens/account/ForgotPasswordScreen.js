import { forgotPasswordSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Logo from "../../components/Logo";
import Note from "../../components/Note";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { AccountFields, useAskForPasswordLink, useVisitorForm } from "../../features/auth";

const ForgotPasswordScreen = ({ route }) => {
  const { t } = useTranslation();
  const form = useVisitorForm(forgotPasswordSchema, route.params);
  const ask = useAskForPasswordLink();

  function send() {
    const account = form.check();
    if (account && !ask.isPending) ask.mutate(account);
  }

  return (
    <Screen title={t("auth.forgotPassword")} actions={<Logo size={40} />}>
      <Card role="form">
        <Text>{t("auth.forgotIntro")}</Text>
        <AccountFields form={form} onSubmit={send} />
        <Note error={ask.error} />
        {ask.isSuccess && (
          <Note tone="good" text={t("auth.linkRequested", { email: ask.variables.email })} />
        )}
        <Button look="main" label={t("auth.sendLink")} isBusy={ask.isPending} onPress={send} />
      </Card>
    </Screen>
  );
};

export default ForgotPasswordScreen;
