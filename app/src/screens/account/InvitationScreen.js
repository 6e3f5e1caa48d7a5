import Screen from "../../components/Screen";

const InvitationScreen = ({ route }) => <Screen title={route.name} />;

export default InvitationScreen;
