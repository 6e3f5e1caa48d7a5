import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../assets/theme";
import Badge from "../../../components/Badge";
import Button from "../../../components/Button";
import Note from "../../../components/Note";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";

const LOOKS = {
  queued: { tone: "waiting", icon: "time-outline" },
  sent: { tone: "good", icon: "checkmark" },
  failed: { tone: "failed", icon: "alert-circle-outline" },
};

const Dispatch = ({ mail, onRetry }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { state, item, recipients, refusedRecipients, errorCode, createdAt } = mail;
  return (
    <View style={styles.dispatch}>
      <Row isSpread>
        <Text kind="detail">{formats.dateTime(createdAt)}</Text>
        <Badge label={t(`mail.state.${state}`)} {...LOOKS[state]} />
      </Row>
      <Text selectable>{recipients.join(", ")}</Text>
      {state === "queued" && <Text kind="detail">{t("mail.goesByItself")}</Text>}
      {state === "failed" && (
        <Note error={{ code: errorCode }}>
          {refusedRecipients?.length > 0 && (
            <Text kind="label">
              {t("mail.notSentTo", { addresses: refusedRecipients.join(", ") })}
            </Text>
          )}
          {item ? <Text kind="label">{t("mail.retryNotAnew")}</Text> : null}
        </Note>
      )}
      {onRetry && <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />}
    </View>
  );
};

export default Dispatch;

const styles = StyleSheet.create({
  dispatch: {
    gap: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
