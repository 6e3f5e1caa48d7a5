import { documentSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Field from "../../../components/Field";
import FormSheet from "../../../components/FormSheet";
import Progress from "../../../components/Progress";
import useForm from "../../../hooks/useForm";
import useFormats from "../../../hooks/useFormats";
import useUploadDocument from "../hooks/useUploadDocument";

const UploadSheet = ({ document, onClose }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { name, sizeBytes } = document.file;
  const form = useForm(documentSchema, { title: name.replace(/\.\w+$/, "") });
  const { uploading, share } = useUploadDocument(document);
  return (
    <FormSheet
      title={t("officeProjects.documents.add")}
      form={form}
      saving={uploading}
      saveLabel={t("officeProjects.documents.upload")}
      onClose={onClose}
    >
      {(field) => (
        <>
          <Field
            label={t("officeProjects.documents.name")}
            hint={`${name} · ${formats.fileSize(sizeBytes)}`}
            readOnly={uploading.isPending}
            {...field("title")}
          />
          {uploading.isPending && <Progress label={name} share={share} />}
        </>
      )}
    </FormSheet>
  );
};

export default UploadSheet;
