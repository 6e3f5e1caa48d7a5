import { createPortal } from "react-dom";
import { Modal, StyleSheet, View } from "react-native";

export const AboveOverlays = ({ children }) =>
  createPortal(<View style={styles.top}>{children}</View>, document.body);

/** A browser's Modal keeps the focus inside, closes on Escape, and gives the focus back. */
const Overlay = ({ label, onClose, children }) => (
  <Modal transparent visible aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);

export default Overlay;

const styles = StyleSheet.create({
  top: { position: "fixed", inset: 0, overflow: "hidden", zIndex: 10_000, pointerEvents: "none" },
});
