import Screen from "../../components/Screen";

const OfficeProjectScreen = ({ route }) => <Screen title={route.name} />;

export default OfficeProjectScreen;
