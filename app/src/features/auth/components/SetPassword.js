import { acceptInvitationSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Field from "../../../components/Field";
import ListRow from "../../../components/ListRow";
import Note from "../../../components/Note";
import Text from "../../../components/Text";
import useAccount from "../../../hooks/useAccount";
import useForm from "../../../hooks/useForm";
import useIsWide from "../../../hooks/useIsWide";
import useRuntime from "../../../hooks/useRuntime";
import useAcceptInvitation from "../hooks/useAcceptInvitation";
import useChoosesServer from "../hooks/useChoosesServer";
import PasswordField from "./PasswordField";

/** Says what becomes of the demo, or of somebody else who is signed in. */
const WhatEnds = ({ email, server }) => {
  const { t } = useTranslation();
  const { isDemo, user, server: ownServer } = useAccount();
  if (isDemo) return <Note tone="waiting" text={t("auth.endsDemo")} />;
  if (!user || (user.email === email && ownServer === server)) return null;
  return <Note tone="waiting" text={t("auth.endsSignIn", { email: user.email })} />;
};

const SetPassword = ({ code, invitation }) => {
  const { t } = useTranslation();
  const { otherApps } = useRuntime().services;
  const { server, email, displayName, orgName, invited } = invitation;
  const isPhoneApp = useChoosesServer();
  const isPhoneBrowser = !useIsWide() && !isPhoneApp;
  const form = useForm(acceptInvitationSchema, { code, password: "" });
  const accept = useAcceptInvitation();

  function send() {
    const fields = form.check();
    if (fields && !accept.isPending) accept.mutate({ ...fields, server });
  }

  const openApp = () =>
    otherApps.open(`oranota://app/invite?${new URLSearchParams({ code, server })}`);

  return (
    <>
      <WhatEnds email={email} server={server} />
      <Card role="form" title={displayName}>
        <Text>{t(invited ? "auth.invitedIntro" : "auth.resetIntro", { orgName })}</Text>
        {isPhoneApp && <ListRow icon="server-outline" title={server} detail={t("auth.server")} />}
        <Field
          label={t("common.field.email")}
          autoComplete="username"
          readOnly
          value={email}
          onSubmitEditing={send}
        />
        <PasswordField isNew onSubmitEditing={send} {...form.field("password")} />
        <Button
          look="main"
          label={t("auth.saveAndSignIn")}
          isBusy={accept.isPending}
          onPress={send}
        />
      </Card>
      {isPhoneBrowser && (
        <Button look="plain" icon="open-outline" label={t("auth.openInApp")} onPress={openApp} />
      )}
    </>
  );
};

export default SetPassword;
