import Screen from "../../components/Screen";

const ProjectScreen = ({ route }) => <Screen title={route.name} />;

export default ProjectScreen;
