import { coordinatesOf } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import Card from "../../../components/Card";
import Fact from "../../../components/Fact";
import Note from "../../../components/Note";
import useChangeProject from "../hooks/useChangeProject";
import ProjectSheet from "./ProjectSheet";

const EditSheet = ({ project, onClose }) => {
  const { t } = useTranslation();
  const saving = useChangeProject(project.id);
  return <ProjectSheet title={t("common.field.project")} {...{ project, saving, onClose }} />;
};

const ProjectFacts = ({ project }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const archiving = useChangeProject(project.id);
  const isArchived = project.status === "archived";

  return (
    <Card title={project.name}>
      <Note text={isArchived && t("officeProjects.archivedNote")} />
      <Fact label={t("common.field.projectNumber")} text={project.number} />
      <Fact label={t("common.field.customer")} text={project.customerName} />
      <Fact label={t("common.field.address")} text={project.address} />
      <Fact label={t("projects.position")} text={coordinatesOf(project)} />
      <Note error={archiving.error} />
      <ButtonRow>
        <Button label={t("common.edit")} icon="create-outline" onPress={() => setIsEditing(true)} />
        <Button
          look="plain"
          label={t(isArchived ? "officeProjects.bringBack" : "officeProjects.archive")}
          icon={isArchived ? "arrow-undo-outline" : "archive-outline"}
          isBusy={archiving.isPending}
          onPress={() => archiving.mutate({ status: isArchived ? "active" : "archived" })}
        />
      </ButtonRow>
      {isEditing && <EditSheet project={project} onClose={() => setIsEditing(false)} />}
    </Card>
  );
};

export default ProjectFacts;
