import Screen from "../../components/Screen";

const StatisticsScreen = ({ route }) => <Screen title={route.name} />;

export default StatisticsScreen;
