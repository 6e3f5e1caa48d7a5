import Screen from "../../components/Screen";

const ProjectsScreen = ({ route }) => <Screen title={route.name} />;

export default ProjectsScreen;
