import { isHandedIn, missingForSubmission, splitAddresses } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../../assets/theme";
import Card from "../../../components/Card";
import Field from "../../../components/Field";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import Note from "../../../components/Note";
import Text from "../../../components/Text";

const SubmissionNote = ({ report }) => {
  const { t } = useTranslation();
  const missing = missingForSubmission(report);
  return missing.length > 0 ? (
    <Note error={{ details: { missing } }} />
  ) : (
    <Note tone="accent" text={t("mail.submitsToo")} />
  );
};

/** The form of a mail. Those of the project's `contacts` that it does not name yet are suggested. */
const MailFields = ({ form, report, contacts = [] }) => {
  const { t } = useTranslation();
  const typed = form.values.recipients;
  const named = splitAddresses(typed.toLowerCase());
  const suggested = contacts.filter(({ email }) => email && !named.includes(email));
  const add = (email) => form.set("recipients", [...splitAddresses(typed), email].join(", "));

  return (
    <>
      {!isHandedIn(report) && <SubmissionNote report={report} />}
      <Card>
        <Field
          label={t("mail.recipients")}
          hint={t("mail.recipientsHint")}
          multiline
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field("recipients")}
        />
        {suggested.length > 0 && (
          <View>
            <Text kind="label">{t("mail.addContact")}</Text>
            {suggested.map(({ id, name, email }) => (
              <ListRow
                key={id}
                title={name}
                detail={email}
                after={<Icon name="add-circle-outline" color={colors.accent} />}
                onPress={() => add(email)}
              />
            ))}
          </View>
        )}
      </Card>
      <Card>
        <Field label={t("mail.message")} multiline {...form.field("message")} />
        <ListRow icon="attach" title={t("mail.attachment")} detail={t("mail.attachmentDetail")} />
      </Card>
    </>
  );
};

export default MailFields;
