import Screen from "../../components/Screen";

const SignatureScreen = ({ route }) => <Screen title={route.name} />;

export default SignatureScreen;
