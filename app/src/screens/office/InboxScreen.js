import Screen from "../../components/Screen";

const InboxScreen = ({ route }) => <Screen title={route.name} />;

export default InboxScreen;
