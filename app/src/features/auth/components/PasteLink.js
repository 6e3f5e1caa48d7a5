import { pastedLinkSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Field from "../../../components/Field";
import Text from "../../../components/Text";
import useForm from "../../../hooks/useForm";

/** `onRead` gets the link's `{ server, code }`. */
const PasteLink = ({ onRead }) => {
  const { t } = useTranslation();
  const form = useForm(pastedLinkSchema, { link: "" });

  function read() {
    const link = form.check();
    if (link) onRead(link);
  }

  return (
    <Card>
      <Text>{t("auth.pasteIntro")}</Text>
      <Field
        label={t("auth.link")}
        inputMode="url"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={read}
        {...form.field("link")}
      />
      <Button look="main" label={t("auth.continue")} onPress={read} />
    </Card>
  );
};

export default PasteLink;
