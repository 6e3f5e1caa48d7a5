import { LIMITS, missingForSignature, requiredLine, translator, wordingOf } from "@oranota/domain";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, size, space } from "../../../assets/theme";
import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import Field from "../../../components/Field";
import { FieldMessage } from "../../../components/FieldFrame";
import Note from "../../../components/Note";
import useSignReport from "../hooks/useSignReport";
import { hasRealStroke } from "../lib/strokes";
import SignaturePad from "./SignaturePad";

const signerField = requiredLine(LIMITS.name);

/** Name, pad, Clear and Confirm, in the customer's `language`. */
const SigningPanel = ({ report, language, isAtSide, onSigned }) => {
  const t = translator(language);
  const svgRef = useRef(null);
  const [name, setName] = useState("");
  const [ink, setInk] = useState(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const [isChecked, setIsChecked] = useState(false);
  const sign = useSignReport(onSigned);

  // Ink belongs to the wording that stood above it. If another device changes that, the pad is empty.
  const wording = wordingOf(report);
  const isOutdated = ink !== null && ink.wording !== wording;
  const strokes = ink && !isOutdated ? ink.strokes : [];
  const signerName = signerField.safeParse(name).data;
  const lacksName = isChecked && !signerName;
  const lacksStroke = isChecked && !hasRealStroke(strokes);
  const missing = missingForSignature(report);

  function addStroke(stroke) {
    setIsDrawing(false);
    setInk({ wording, strokes: [...strokes, stroke] });
  }

  function confirm() {
    setIsChecked(true);
    if (signerName && hasRealStroke(strokes))
      sign.mutate({ shown: report, signerName, svg: svgRef.current });
  }

  return (
    <ScrollView
      scrollEnabled={!isDrawing}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, isAtSide ? styles.atSide : styles.atFoot]}
      contentContainerStyle={styles.content}
    >
      {missing.length > 0 && <Note error={{ details: { missing } }} />}
      {isOutdated && <Note tone="waiting" text={t("errors.REPORT_CHANGED")} />}
      <Field
        label={t("signature.signerName")}
        value={name}
        onChangeText={setName}
        isFaulty={lacksName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {lacksName && (
        <FieldMessage
          text={t(name.trim() ? "errors.TOO_LONG" : "signature.nameMissing", { max: LIMITS.name })}
        />
      )}
      {lacksStroke && <FieldMessage text={t("signature.strokeMissing")} />}
      <SignaturePad
        svgRef={svgRef}
        label={t("signature.pad")}
        hint={t("signature.signHere")}
        isFaulty={lacksStroke}
        strokes={strokes}
        onTouch={() => setIsDrawing(true)}
        onStroke={addStroke}
      />
      <ButtonRow>
        <Button label={t("signature.clear")} onPress={() => setInk(null)} />
        <Button
          look="main"
          icon="checkmark"
          label={t("signature.confirm")}
          isBusy={sign.isPending}
          onPress={confirm}
        />
      </ButtonRow>
    </ScrollView>
  );
};

export default SigningPanel;

const styles = StyleSheet.create({
  panel: { flexGrow: 0, borderColor: colors.hairline, backgroundColor: colors.card },
  atFoot: { borderTopWidth: 1 },
  atSide: { width: "45%", borderLeftWidth: 1 },
  // Messages come and go above the pad, which must not move between two strokes.
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    alignSelf: "center",
    width: "100%",
    maxWidth: size.form,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
