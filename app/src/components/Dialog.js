import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, size, space } from "../assets/theme";
import useHasJustAppeared from "../hooks/useHasJustAppeared";
import Overlay from "./Overlay";

export const Scrim = ({ onPress }) => (
  <Pressable
    aria-hidden
    tabIndex={-1}
    onPress={useHasJustAppeared() ? undefined : onPress}
    style={[StyleSheet.absoluteFill, styles.scrim]}
  />
);

/** A box in the middle of the screen. Render it only while it is to show. */
const Dialog = ({ label, isTall, onClose, children }) => (
  <Overlay label={label} onClose={onClose}>
    <View style={styles.middle}>
      <View style={[styles.box, isTall && styles.tall]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
      <Scrim onPress={onClose} />
    </View>
  </Overlay>
);

export default Dialog;

const styles = StyleSheet.create({
  scrim: { zIndex: -1, backgroundColor: colors.scrim },
  middle: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
  box: {
    width: "100%",
    maxWidth: size.dialog,
    maxHeight: "90%",
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: "80%" },
  content: { gap: space.md, padding: space.xl },
});
