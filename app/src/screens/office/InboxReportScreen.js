import Screen from "../../components/Screen";

const InboxReportScreen = ({ route }) => <Screen title={route.name} />;

export default InboxReportScreen;
