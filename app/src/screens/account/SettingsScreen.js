import Screen from "../../components/Screen";

const SettingsScreen = ({ route }) => <Screen title={route.name} />;

export default SettingsScreen;
