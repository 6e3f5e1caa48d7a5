import {
  missingForDraft,
  missingForSignature,
  missingForSubmission,
  totalMinutes,
} from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../assets/theme";
import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import errorText from "../../../components/errorText";
import Note from "../../../components/Note";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import { showResult } from "../../../components/toast";
import useConfirm from "../../../hooks/useConfirm";
import useFormats from "../../../hooks/useFormats";
import useDraftValue from "../hooks/useDraftValue";
import useIsKeyboardOpen from "../hooks/useIsKeyboardOpen";
import useSettleDraft from "../hooks/useSettleDraft";
import missingBesidesSignature from "../lib/missingBesidesSignature";

const linesOf = (missing) => errorText({ details: { missing } });

const Total = ({ draft }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const minutes = useDraftValue(draft, ({ report }) => totalMinutes(report.entries));
  return (
    <View role="status" aria-label={t("common.field.total")}>
      <Text kind="small" color={colors.muted}>
        {t("common.field.total")}
      </Text>
      <Text kind="title">{formats.duration(minutes)}</Text>
    </View>
  );
};

/** The foot of a draft's screen: the live total, Save draft, Sign and Submit. */
const DraftActions = ({ id, draft, onSaved, onSign }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const settle = useSettleDraft(id, draft);
  const isFailing = useDraftValue(draft, (state) => state.isFailing);
  const isKeyboardOpen = useIsKeyboardOpen();
  const whenSettled = (onSuccess) => settle.mutate(undefined, { onSuccess });

  function tell(missing, question) {
    draft.state.set({ isChecked: true });
    return confirm({ message: linesOf(missing), cancelLabel: null, ...question });
  }

  function saveDraft() {
    // Even a change of nothing makes a new report one to keep.
    if (draft.state.get().report.projectId) draft.change(() => ({}));
    whenSettled((report) => {
      const missing = missingForDraft(report);
      if (missing.length > 0) return tell(missing, { title: t("reports.cannotSave") });
      showResult(t("reports.draftSaved"));
      onSaved();
    });
  }

  async function sign(report) {
    const faults = missingForSignature(report);
    if (faults.length > 0) return tell(faults, { title: t("reports.cannotSign") });
    const missing = missingBesidesSignature(report);
    const isWanted =
      missing.length === 0 ||
      (await tell(missing, {
        title: t("reports.signEarly.title"),
        message: `${linesOf(missing)}\n\n${t("reports.signEarly.message")}`,
        confirmLabel: t("reports.signEarly.yes"),
        cancelLabel: t("common.keepEditing"),
      }));
    if (isWanted) onSign();
  }

  // A draft has no signature, so something is always missing.
  async function submit(report) {
    const isReadyToSign = missingBesidesSignature(report).length === 0;
    const offer = { confirmLabel: t("reports.signNow"), cancelLabel: t("common.cancel") };
    const isConfirmed = await tell(missingForSubmission(report), {
      title: t("reports.cannotSubmit"),
      ...(isReadyToSign && offer),
    });
    if (isReadyToSign && isConfirmed) onSign();
  }

  return (
    <>
      {isFailing && <Note tone="failed" text={t("reports.notSaved")} />}
      <Row isSpread style={styles.totalLine}>
        <Total draft={draft} />
        <Button
          look="plain"
          label={t("reports.saveDraft")}
          onPress={saveDraft}
          style={styles.save}
        />
      </Row>
      {!isKeyboardOpen && (
        <ButtonRow>
          <Button
            look="main"
            icon="create-outline"
            label={t("reports.sign")}
            isBusy={settle.isPaused}
            onPress={() => whenSettled(sign)}
          />
          <Button label={t("reports.submit")} onPress={() => whenSettled(submit)} />
        </ButtonRow>
      )}
    </>
  );
};

export default DraftActions;

const styles = StyleSheet.create({
  totalLine: { flexWrap: "nowrap", marginVertical: -space.xs },
  save: { flexShrink: 1, marginRight: -space.md },
});
