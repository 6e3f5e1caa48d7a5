import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ListRow from "../../../components/ListRow";
import Text from "../../../components/Text";
import { showError } from "../../../components/toast";
import useRuntime from "../../../hooks/useRuntime";
import { callLink, mailLink } from "../lib/contactLinks";

const Contact = ({ contact: { name, role, phone, email } }) => {
  const { t } = useTranslation();
  const { otherApps } = useRuntime().services;
  const way = (icon, text, link, label) =>
    text ? (
      <ListRow
        icon={icon}
        title={text}
        aria-label={link && `${label}: ${text}`}
        onPress={link && (() => otherApps.open(link).catch(showError))}
      />
    ) : null;

  return (
    <View>
      <Text kind="strong">{name}</Text>
      {role ? <Text kind="detail">{role}</Text> : null}
      {way("call-outline", phone, callLink(phone), t("projects.call"))}
      {way("mail-outline", email, mailLink(email), t("projects.write"))}
    </View>
  );
};

export default Contact;
