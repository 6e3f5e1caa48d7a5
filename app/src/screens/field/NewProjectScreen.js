import Screen from "../../components/Screen";

const NewProjectScreen = ({ route }) => <Screen title={route.name} />;

export default NewProjectScreen;
