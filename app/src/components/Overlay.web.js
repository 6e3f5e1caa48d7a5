import { useRef } from "react";
import { createPortal } from "react-dom";
import { Modal, StyleSheet, View } from "react-native";

const TEXT_FIELD = "input:not([readonly], [type=date])";

export const AboveOverlays = ({ children }) =>
  createPortal(<View style={styles.top}>{children}</View>, document.body);

/** A browser's Modal keeps the focus inside, closes on Escape, and gives the focus back. */
const Overlay = ({ label, onClose, children }) => {
  const modal = useRef(null);
  // On a touch screen the keyboard would cover the sheet before it is read.
  const startTyping = () =>
    matchMedia("(pointer: fine)").matches &&
    modal.current.querySelector(TEXT_FIELD)?.focus({ preventScroll: true });
  return (
    <Modal
      ref={modal}
      transparent
      visible
      aria-label={label}
      onShow={startTyping}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
};

export default Overlay;

const styles = StyleSheet.create({
  top: { position: "fixed", inset: 0, overflow: "hidden", zIndex: 10_000, pointerEvents: "none" },
});
