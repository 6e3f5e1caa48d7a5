import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Logo from "../../components/Logo";
import Screen from "../../components/Screen";
import { AcceptInvitation, PasteLink } from "../../features/auth";
import useAccount from "../../hooks/useAccount";

const InvitationScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { phase } = useAccount();
  const { code, ...account } = route.params ?? {};
  const waysOn = phase !== "open" && (
    <>
      <Button label={t("auth.signIn")} onPress={() => navigation.popTo("SignIn", account)} />
      <Button
        look="plain"
        label={t("auth.forgotPassword")}
        onPress={() => navigation.popTo("ForgotPassword", account)}
      />
    </>
  );
  return (
    <Screen title={t("auth.setPassword")} actions={<Logo size={40} />}>
      {code ? (
        <AcceptInvitation link={route.params} waysOn={waysOn} />
      ) : (
        <PasteLink onRead={(link) => navigation.push("Invitation", link)} />
      )}
    </Screen>
  );
};

export default InvitationScreen;
