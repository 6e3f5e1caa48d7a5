import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size } from "../../../assets/theme";
import Button from "../../../components/Button";
import errorText from "../../../components/errorText";
import Note from "../../../components/Note";
import Row from "../../../components/Row";
import Spinner from "../../../components/Spinner";
import Text from "../../../components/Text";
import useDiscardTake from "../hooks/useDiscardTake";
import useRetryTake from "../hooks/useRetryTake";
import useTakeFailure from "../hooks/useTakeFailure";

/** A take that is being turned into a note, or why that failed. */
const UnfinishedNote = ({ take }) => {
  const { t } = useTranslation();
  const code = useTakeFailure(take);
  const retry = useRetryTake();
  const discard = useDiscardTake();

  return code ? (
    <Note tone="failed" text={`${t("voice.unfinished")} ${errorText({ code })}`}>
      <Row>
        <Button look="plain" label={t("common.retry")} onPress={() => retry.mutate(take)} />
        <Button look="plain" label={t("common.discard")} onPress={() => discard.mutate(take)} />
      </Row>
    </Note>
  ) : (
    <Row role="status" style={styles.row}>
      <Spinner aria-hidden />
      <Text kind="detail" style={styles.text}>
        {t("voice.saving")}
      </Text>
    </Row>
  );
};

export default UnfinishedNote;

const styles = StyleSheet.create({
  row: { minHeight: size.target },
  text: { flex: 1 },
});
