import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Loaded from "../../../components/Loaded";
import Text from "../../../components/Text";
import useUsers from "../../../hooks/useUsers";
import AssignmentSheet from "./AssignmentSheet";

const ProjectUsers = ({ project }) => {
  const { t } = useTranslation();
  const page = useUsers();
  const [isAssigning, setIsAssigning] = useState(false);
  const namesAmong = (users) =>
    users
      .filter(({ id, active }) => active && project.assignedUserIds.includes(id))
      .map(({ displayName }) => displayName)
      .join(", ");

  return (
    <Loaded query={page}>
      {({ users }) => (
        <Card title={t("officeProjects.users.title")}>
          <Text>{namesAmong(users) || t("officeProjects.users.nobody")}</Text>
          <Text kind="detail">{t("officeProjects.users.hint")}</Text>
          <Button
            label={t("officeProjects.users.assign")}
            icon="people-outline"
            onPress={() => setIsAssigning(true)}
          />
          {isAssigning && (
            <AssignmentSheet {...{ project, users }} onClose={() => setIsAssigning(false)} />
          )}
        </Card>
      )}
    </Loaded>
  );
};

export default ProjectUsers;
