import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Screen from "../../components/Screen";
import { ProjectList } from "../../features/projects";

const ProjectsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const footer = (
    <Button
      look="main"
      icon="navigate"
      label={t("projects.newHere")}
      onPress={() => navigation.navigate("NewProject")}
    />
  );
  return (
    <Screen title={t("common.tabs.Projects")} hasList footer={footer}>
      <ProjectList onOpen={(id) => navigation.navigate("Project", { id })} />
    </Screen>
  );
};

export default ProjectsScreen;
