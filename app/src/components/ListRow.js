import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, size, space } from "../assets/theme";
import Icon from "./Icon";
import Text from "./Text";

/** A line of a card or sheet. One that can be pressed ends in an arrow, unless `after` says otherwise. */
const ListRow = ({
  icon,
  title,
  detail,
  onPress,
  after = onPress && <Icon name="chevron-forward" size={18} color={colors.muted} />,
  ...props
}) => {
  const content = (
    <>
      {icon ? <Icon name={icon} color={colors.accent} /> : null}
      <View style={styles.texts}>
        <Text>{title}</Text>
        {detail ? <Text kind="detail">{detail}</Text> : null}
      </View>
      {after}
    </>
  );
  return onPress ? (
    <TouchableRipple role="button" borderless onPress={onPress} style={styles.row} {...props}>
      {content}
    </TouchableRipple>
  ) : (
    <View style={styles.row} {...props}>
      {content}
    </View>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.target,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  texts: { flex: 1 },
});
