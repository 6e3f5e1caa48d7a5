import { Fragment, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export const AboveOverlays = Fragment;

/** Covers the app until Back is pressed. It is no native Modal, of which iOS shows one at a time. */
const Overlay = ({ label, onClose, children }) => {
  useEffect(() => Keyboard.dismiss(), []);
  // Back goes to the newest listener, so one that subscribed again would pass the overlays above it.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={StyleSheet.absoluteFill}
        role="dialog"
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

export default Overlay;

const styles = StyleSheet.create({ fill: { flex: 1 } });
