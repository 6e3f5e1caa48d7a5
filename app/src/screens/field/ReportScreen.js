import Screen from "../../components/Screen";

const ReportScreen = ({ route }) => <Screen title={route.name} />;

export default ReportScreen;
