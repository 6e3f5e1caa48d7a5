import { contactSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Field from "../../../components/Field";
import FormSheet from "../../../components/FormSheet";
import useForm from "../../../hooks/useForm";
import useSaveContact from "../hooks/useSaveContact";

const ContactSheet = ({ contact, onClose }) => {
  const { t } = useTranslation();
  const form = useForm(contactSchema, { name: "", role: "", phone: "", email: "", ...contact });
  const saving = useSaveContact(contact);
  return (
    <FormSheet title={t("officeProjects.contacts.one")} {...{ form, saving, onClose }}>
      {(field) => (
        <>
          <Field label={t("common.field.name")} autoCapitalize="words" {...field("name")} />
          <Field label={t("officeProjects.contacts.role")} {...field("role")} />
          <Field label={t("officeProjects.contacts.phone")} inputMode="tel" {...field("phone")} />
          <Field
            label={t("common.field.email")}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...field("email")}
          />
        </>
      )}
    </FormSheet>
  );
};

export default ContactSheet;
