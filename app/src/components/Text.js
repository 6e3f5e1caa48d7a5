import { Text as PaperText } from "react-native-paper";
import { type } from "../assets/theme";

/** `kind` is one of the theme's types. */
const Text = ({ kind = "body", color, style, ...props }) => (
  <PaperText style={[type[kind], color && { color }, style]} {...props} />
);

export default Text;
