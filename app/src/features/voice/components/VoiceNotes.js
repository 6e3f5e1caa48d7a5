import { isMicrophoneOn } from "@oranota/client";
import { absenceOf, attachmentsOfKind } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, space } from "../../../assets/theme";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import useFormats from "../../../hooks/useFormats";
import useWorkspace from "../../../hooks/useWorkspace";
import useDeleteNote from "../hooks/useDeleteNote";
import useDownloadNote from "../hooks/useDownloadNote";
import useOnLeave from "../hooks/useOnLeave";
import usePlayback from "../hooks/usePlayback";
import useRecording from "../hooks/useRecording";
import NotePlayer from "./NotePlayer";
import UnfinishedNote from "./UnfinishedNote";

const NEXT_RATE = { 1: 1.5, 1.5: 2, 2: 1 };

const SpeedButton = () => {
  const { t } = useTranslation();
  const { player } = useWorkspace().voice;
  const rate = usePlayback((state) => state.rate);
  const speed = `${useFormats().decimal(rate)}×`;
  return (
    <Button
      label={speed}
      aria-label={t("voice.speed", { speed })}
      onPress={() => player.setRate(NEXT_RATE[rate])}
      style={styles.speed}
    />
  );
};

/** A report's voice notes. They can be deleted if it `isEditable`, and downloaded in the office. */
const VoiceNotes = ({ report, isEditable = false, isOffice = false }) => {
  const { t } = useTranslation();
  const { player } = useWorkspace().voice;
  const recording = useRecording();
  const remove = useDeleteNote();
  const download = useDownloadNote(report);
  useOnLeave(report.id, player.pause);

  const notes = attachmentsOfKind(report, "voice");
  const unfinished = (report.takes ?? []).filter(({ id }) => id !== recording.take?.id);
  if (notes.length + unfinished.length === 0) return null;
  const [first, ...following] = notes.filter((note) => !absenceOf(note));

  function playAll() {
    player.seek(first, 0);
    player.play(first, following);
  }

  return (
    <Card title={t("common.field.voiceNotes")} aside={first && <SpeedButton />}>
      {notes.map((note, index) => {
        const title = t("voice.note", { number: index + 1 });
        return (
          <NotePlayer key={note.id} note={note} title={title} isMuted={isMicrophoneOn(recording)}>
            {isEditable && (
              <IconButton
                icon="trash-outline"
                label={t("voice.delete")}
                color={colors.muted}
                onPress={() => remove.mutate(note)}
                style={styles.last}
              />
            )}
            {isOffice && !absenceOf(note) && (
              <IconButton
                icon="download-outline"
                label={t("voice.download")}
                color={colors.muted}
                disabled={download.isPending}
                onPress={() => download.mutate({ note, title })}
                style={styles.last}
              />
            )}
          </NotePlayer>
        );
      })}
      {unfinished.map((take) => (
        <UnfinishedNote key={take.id} take={take} />
      ))}
      {isOffice && following.length > 0 && (
        <Button icon="play-forward" label={t("voice.playAll")} onPress={playAll} />
      )}
    </Card>
  );
};

export default VoiceNotes;

const styles = StyleSheet.create({
  speed: { minWidth: 72 },
  last: { marginHorizontal: -space.sm },
});
