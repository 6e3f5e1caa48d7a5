import { Children, cloneElement } from "react";
import { StyleSheet } from "react-native";
import Row from "./Row";

/** Buttons that share a line's whole width, or take a line each where their labels do not fit. */
const ButtonRow = ({ children }) => (
  <Row>
    {Children.toArray(children).map(
      (button) => button && cloneElement(button, { style: styles.share }),
    )}
  </Row>
);

export default ButtonRow;

const styles = StyleSheet.create({
  share: { flexGrow: 1, maxWidth: "100%", alignSelf: "stretch" },
});
