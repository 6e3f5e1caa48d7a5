import { Pressable, StyleSheet, View } from "react-native";
import { colors, radius, size, space, tones } from "../../../assets/theme";
import Icon from "../../../components/Icon";
import Text from "../../../components/Text";

const MAIN_DIAMETER = 88;

const MAIN = { text: colors.card, tint: colors.accent };

/** A disc above its label. All of it can be pressed, for a thumb in a glove. */
const RoundButton = ({ icon, label, isMain = false, disabled = false, onPress }) => {
  const diameter = isMain ? MAIN_DIAMETER : size.mainAction;
  const look = isMain ? MAIN : tones.accent;
  const { text, tint } = disabled ? tones.neutral : look;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={styles.place}>
        <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: tint }]}>
          <Icon name={icon} size={diameter * 0.45} color={text} />
        </View>
      </View>
      <Text kind="label" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
};

export default RoundButton;

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: space.xs, borderRadius: radius.card },
  pressed: { opacity: 0.7 },
  place: { height: MAIN_DIAMETER, justifyContent: "center" },
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  label: { textAlign: "center" },
});
