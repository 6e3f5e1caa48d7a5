import { hasRoomForVoiceNote } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../../components/Card";
import errorText from "../../../components/errorText";
import Note from "../../../components/Note";
import PermissionNote from "../../../components/PermissionNote";
import useWorkspace from "../../../hooks/useWorkspace";
import useDiscardTake from "../hooks/useDiscardTake";
import useMeter from "../hooks/useMeter";
import useOnLeave from "../hooks/useOnLeave";
import useRecording from "../hooks/useRecording";
import LiveMeter from "./LiveMeter";
import RoundButton from "./RoundButton";

/** Records voice notes for a draft. When it leaves the screen, the take ends and is kept. */
const VoiceRecorder = ({ report }) => {
  const { t } = useTranslation();
  const { recorder } = useWorkspace().voice;
  const { phase, take, outcome, errorCode } = useRecording();
  const isSilent = useMeter((meter) => meter.isSilent);
  const discard = useDiscardTake();
  useOnLeave(report.id, () => recorder.stop("left"));

  const isFull = !take && !hasRoomForVoiceNote(report);
  const isRecording = phase === "recording";
  // A second tap that comes while the microphone opens must not be taken for Stop.
  const hasBegun = useMeter(({ seconds }) => seconds > 0) || isRecording || phase === "paused";
  const start = () => recorder.start(report.id);

  return (
    <Card>
      <LiveMeter phase={phase} />
      <View style={styles.buttons}>
        {hasBegun && (
          <RoundButton
            icon="trash-outline"
            label={t("common.discard")}
            onPress={() => discard.mutate(take)}
          />
        )}
        <RoundButton
          isMain
          icon={hasBegun ? "stop" : "mic"}
          label={t(hasBegun ? "voice.stop" : "voice.start")}
          disabled={isFull}
          onPress={hasBegun ? () => recorder.stop() : start}
        />
        {hasBegun && (
          <RoundButton
            icon={isRecording ? "pause" : "mic"}
            label={t(isRecording ? "voice.pause" : "voice.continue")}
            onPress={isRecording ? recorder.pause : start}
          />
        )}
      </View>
      {isRecording && isSilent && <Note tone="waiting" text={t("voice.silence")} />}
      {outcome && <Note tone="accent" text={t(`voice.ended.${outcome}`)} />}
      {isFull && <Note text={t("voice.full")} />}
      {errorCode === "MICROPHONE_DENIED" ? (
        <PermissionNote text={errorText({ code: errorCode })} />
      ) : (
        <Note error={errorCode && { code: errorCode }} />
      )}
    </Card>
  );
};

export default VoiceRecorder;

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
