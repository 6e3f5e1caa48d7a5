import Screen from "../../components/Screen";

const ReportsScreen = ({ route }) => <Screen title={route.name} />;

export default ReportsScreen;
