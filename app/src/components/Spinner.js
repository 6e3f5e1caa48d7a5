import { ActivityIndicator } from "react-native";
import { colors } from "../assets/theme";

/** The system's own. In a browser Paper's is turned by script, so it stalls during work, and warns. */
const Spinner = (props) => <ActivityIndicator color={colors.accent} {...props} />;

export default Spinner;
