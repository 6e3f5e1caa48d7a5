import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../assets/theme";

/** Hidden from screen readers, which would otherwise read its glyph into the name of a button. */
const Icon = ({ name, size = 22, color = colors.text }) => (
  <Ionicons aria-hidden name={name} size={size} color={color} />
);

export default Icon;
