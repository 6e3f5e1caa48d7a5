import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, size, space } from "../../assets/theme";
import Button from "../../components/Button";
import Note from "../../components/Note";
import Spinner from "../../components/Spinner";
import { Introduction } from "../../features/auth";
import { useEnterDemo } from "../../features/demo";
import { AppLanguageField } from "../../features/settings";
import useAccount from "../../hooks/useAccount";
import useIsWide from "../../hooks/useIsWide";

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { phase, wasEnded } = useAccount();
  const isWide = useIsWide();
  const enterDemo = useEnterDemo();
  // Until a sign-out is on the disk, closing the app would undo it, so it must not look done.
  if (phase === "starting")
    return <Spinner aria-label={t("common.loading")} style={styles.content} />;

  return (
    <ScrollView style={styles.page} contentContainerStyle={[styles.content, isWide && styles.row]}>
      <Introduction style={isWide && styles.fill} />
      <View style={[styles.choices, isWide && styles.aside]}>
        {wasEnded && <Note tone="waiting" text={t("errors.SESSION_ENDED")} />}
        <AppLanguageField />
        <Button
          look="main"
          label={t("auth.signIn")}
          onPress={() => navigation.navigate("SignIn")}
        />
        <Button
          label={t("demo.try")}
          isBusy={enterDemo.isPending}
          onPress={() => enterDemo.mutate()}
        />
      </View>
    </ScrollView>
  );
};

export default WelcomeScreen;

const styles = StyleSheet.create({
  page: { backgroundColor: colors.card },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  row: { flexDirection: "row" },
  fill: { flexShrink: 1, flexBasis: 0 },
  choices: { gap: space.md },
  aside: { justifyContent: "center", width: size.dialog, padding: 2 * space.xl },
});
