import Screen from "../../components/Screen";

const OfficeProjectsScreen = ({ route }) => <Screen title={route.name} />;

export default OfficeProjectsScreen;
