import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../assets/theme";
import Card from "./Card";

const LoadingCards = () => {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("common.loading")} style={styles.cards}>
      {["70%", "55%", "62%"].map((width) => (
        <Card key={width}>
          <View style={[styles.bone, { width }]} />
          <View style={styles.bone} />
        </Card>
      ))}
    </View>
  );
};

export default LoadingCards;

const styles = StyleSheet.create({
  cards: { gap: space.md },
  bone: { width: "40%", height: 16, borderRadius: radius.pill, backgroundColor: colors.hairline },
});
