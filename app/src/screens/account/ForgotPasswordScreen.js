import Screen from "../../components/Screen";

const ForgotPasswordScreen = ({ route }) => <Screen title={route.name} />;

export default ForgotPasswordScreen;
