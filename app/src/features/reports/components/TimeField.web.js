import { StyleSheet } from "react-native";
import Field from "../../../components/Field";

// A browser's own time input would refuse "7" and "0700".
const TimeField = ({ time: _time, onPick: _onPick, ...field }) => (
  <Field style={styles.field} {...field} />
);

export default TimeField;

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 66, minWidth: 0 } });
