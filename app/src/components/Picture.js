import { Image, StyleSheet } from "react-native";

/** Fills its parent. */
const Picture = ({ uri, label, resizeMode }) => (
  <Image
    source={{ uri }}
    accessible
    role="img"
    accessibilityLabel={label}
    resizeMode={resizeMode}
    resizeMethod="resize"
    style={StyleSheet.absoluteFill}
  />
);

export default Picture;
