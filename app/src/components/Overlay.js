import { Fragment, useEffect } from "react";
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export const AboveOverlays = Fragment;

/** Covers the app until Back is pressed. It is no native Modal, of which iOS shows one at a time. */
const Overlay = ({ label, onClose, children }) => {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={StyleSheet.absoluteFill}
        role="dialog"
        aria-modal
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
