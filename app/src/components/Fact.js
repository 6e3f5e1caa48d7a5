import { View } from "react-native";
import Text from "./Text";

/** A text under its label, or nothing if there is no text. */
const Fact = ({ label, text }) =>
  text ? (
    <View>
      <Text kind="detail">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  ) : null;

export default Fact;
