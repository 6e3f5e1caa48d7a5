import { isDeadSilent } from "@oranota/client";
import { absenceOf } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space, tones } from "../../../assets/theme";
import errorText from "../../../components/errorText";
import IconButton from "../../../components/IconButton";
import Note from "../../../components/Note";
import Progress from "../../../components/Progress";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import useWorkspace from "../../../hooks/useWorkspace";
import usePlayback from "../hooks/usePlayback";
import Waveform from "./Waveform";

const READY = { text: colors.card, tint: colors.accent };

/** One note. `children` are its further buttons. */
const NotePlayer = ({ note, title, isMuted, children }) => {
  const { t } = useTranslation();
  const { playTime } = useFormats();
  const { player } = useWorkspace().voice;
  const isPlaying = usePlayback(({ noteId }) => noteId === note.id);
  const fetched = usePlayback((state) => (isPlaying ? state.fetched : null));
  const failure = usePlayback(({ failure }) => (failure?.noteId === note.id ? failure : null));
  const position = usePlayback(({ positions }) =>
    Math.min(positions[note.id] ?? 0, note.durationSec),
  );
  const absence = absenceOf(note);
  const disabled = Boolean(absence) || isMuted;
  const { text, tint } = disabled ? tones.neutral : READY;

  return (
    <View role="group" aria-label={title} style={styles.note}>
      <Row isSpread>
        <Text kind="label">{title}</Text>
        <Text kind="detail" style={styles.time}>
          {(isPlaying || position > 0) && `${playTime(position)} / `}
          {playTime(note.durationSec)}
        </Text>
      </Row>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? "pause" : "play"}
          label={t(isPlaying ? "voice.pause" : "voice.play")}
          color={text}
          disabled={disabled}
          onPress={() => (isPlaying ? player.pause() : player.play(note))}
          style={{ backgroundColor: tint }}
        />
        <View style={styles.waveform}>
          <Waveform
            note={note}
            label={title}
            position={position}
            disabled={disabled}
            onSeek={(seconds) => player.seek(note, seconds)}
          />
        </View>
        {children}
      </View>
      {fetched !== null && <Progress label={t("common.loading")} share={fetched} />}
      {absence && <Text kind="detail">{errorText({ code: absence })}</Text>}
      {isDeadSilent(note.waveform) && <Note tone="waiting" text={t("voice.silentNote")} />}
      <Note error={failure} />
    </View>
  );
};

export default NotePlayer;

const styles = StyleSheet.create({
  note: { gap: space.xs },
  controls: { flexDirection: "row", alignItems: "center", gap: space.md },
  waveform: { flex: 1 },
  time: { fontVariant: ["tabular-nums"] },
});
