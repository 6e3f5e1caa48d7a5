import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, space } from "../assets/theme";
import Row from "./Row";
import Text from "./Text";

/** `aside` stands beside the title. With `onPress` the whole card is one button. */
const Card = ({ title, aside, onPress, style, children, ...props }) => {
  const content = (
    <>
      {title ? (
        <Row isSpread>
          <Text
            kind="heading"
            role={onPress ? undefined : "heading"}
            aria-level={onPress ? undefined : 2}
            style={styles.title}
          >
            {title}
          </Text>
          {aside}
        </Row>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <TouchableRipple
      role="button"
      borderless
      onPress={onPress}
      style={[styles.card, style]}
      {...props}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View style={[styles.card, style]} {...props}>
      {content}
    </View>
  );
};

export default Card;

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1 },
});
