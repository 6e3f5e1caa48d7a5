import { useTranslation } from "react-i18next";
import OfficePage from "../../components/OfficePage";
import Screen from "../../components/Screen";
import {
  ProjectContacts,
  ProjectDocuments,
  ProjectFacts,
  ProjectUsers,
  useOfficeProject,
} from "../../features/officeProjects";

/** `Frame` is `Screen`, or the pane beside the list. */
export const OfficeProject = ({ id, Frame, onClose }) => {
  const { t } = useTranslation();
  const page = useOfficeProject(id);
  return (
    <Frame title={t("common.field.project")} onClose={onClose}>
      <OfficePage page={page}>
        {(project) => (
          <>
            <ProjectFacts project={project} />
            <ProjectUsers project={project} />
            <ProjectContacts project={project} />
            <ProjectDocuments project={project} />
          </>
        )}
      </OfficePage>
    </Frame>
  );
};

const OfficeProjectScreen = ({ route }) => <OfficeProject id={route.params.id} Frame={Screen} />;

export default OfficeProjectScreen;
