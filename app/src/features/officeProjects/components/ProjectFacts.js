import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import Card from "../../../components/Card";
import Note from "../../../components/Note";
import Text from "../../../components/Text";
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
  const facts = [
    [t("common.field.projectNumber"), project.number],
    [t("common.field.customer"), project.customerName],
    [t("common.field.address"), project.address],
  ].filter(([, value]) => value);

  return (
    <Card title={project.name}>
      <Note text={isArchived && t("officeProjects.archivedNote")} />
      {facts.map(([label, value]) => (
        <View key={label}>
          <Text kind="detail">{label}</Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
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
