import Screen from "../../components/Screen";

const ChangePasswordScreen = ({ route }) => <Screen title={route.name} />;

export default ChangePasswordScreen;
