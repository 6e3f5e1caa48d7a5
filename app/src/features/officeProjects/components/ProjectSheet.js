import { projectSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Field from "../../../components/Field";
import FormSheet from "../../../components/FormSheet";
import useForm from "../../../hooks/useForm";

const ProjectSheet = ({ project = {}, ...sheet }) => {
  const { t } = useTranslation();
  const form = useForm(projectSchema, {
    name: project.name ?? "",
    number: project.number ?? "",
    customerName: project.customerName ?? "",
    address: project.address ?? "",
  });
  return (
    <FormSheet form={form} {...sheet}>
      {(field) => (
        <>
          <Field label={t("projects.name")} {...field("name")} />
          <Field label={t("common.field.projectNumber")} {...field("number")} />
          <Field label={t("common.field.customer")} {...field("customerName")} />
          <Field label={t("common.field.address")} {...field("address")} />
        </>
      )}
    </FormSheet>
  );
};

export default ProjectSheet;
