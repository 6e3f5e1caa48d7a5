import Screen from "../../components/Screen";

const UsersScreen = ({ route }) => <Screen title={route.name} />;

export default UsersScreen;
