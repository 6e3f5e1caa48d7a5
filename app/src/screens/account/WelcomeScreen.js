import Screen from "../../components/Screen";

const WelcomeScreen = ({ route }) => <Screen title={route.name} />;

export default WelcomeScreen;
