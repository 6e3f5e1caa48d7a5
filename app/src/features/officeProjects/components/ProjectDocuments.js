import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Note from "../../../components/Note";
import ProjectDocument from "../../../components/ProjectDocument";
import usePickDocument from "../hooks/usePickDocument";
import useRemoveDocument from "../hooks/useRemoveDocument";
import DeletableRow from "./DeletableRow";
import UploadSheet from "./UploadSheet";

const ProjectDocuments = ({ project }) => {
  const { t } = useTranslation();
  const pick = usePickDocument(project.id);
  const remove = useRemoveDocument();
  return (
    <Card title={t("projects.documents")}>
      {project.documents.map((document) => (
        <DeletableRow
          key={document.id}
          name={document.title}
          onDelete={() => remove.mutate(document)}
        >
          <ProjectDocument document={document} />
        </DeletableRow>
      ))}
      <Note error={pick.error} />
      <Button label={t("officeProjects.documents.add")} icon="add" onPress={() => pick.mutate()} />
      {pick.data && <UploadSheet document={pick.data} onClose={pick.reset} />}
    </Card>
  );
};

export default ProjectDocuments;
