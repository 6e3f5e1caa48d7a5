import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../assets/theme";
import useAttachmentUri from "../hooks/useAttachmentUri";
import errorText from "./errorText";
import Picture from "./Picture";
import Text from "./Text";

/** A photo or signature of a report, or why it cannot be shown. `style` gives it its size. */
const AttachmentImage = ({ attachment, label, resizeMode = "cover", style }) => {
  const { uri, error } = useAttachmentUri(attachment);
  return (
    <View style={[styles.frame, style]}>
      {uri ? <Picture {...{ uri, label, resizeMode }} /> : null}
      {error && (
        <Text kind="small" color={colors.muted} style={styles.reason}>
          {errorText(error)}
        </Text>
      )}
    </View>
  );
};

export default AttachmentImage;

const styles = StyleSheet.create({
  frame: {
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  reason: { padding: space.xs, textAlign: "center" },
});
