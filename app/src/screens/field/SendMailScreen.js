import Screen from "../../components/Screen";

const SendMailScreen = ({ route }) => <Screen title={route.name} />;

export default SendMailScreen;
