import { METER_BARS } from "@oranota/client";
import { LIMITS } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../assets/theme";
import Badge from "../../../components/Badge";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import useMeter from "../hooks/useMeter";
import Bars from "./Bars";

const COUNTDOWN_SECONDS = 30;

const BADGES = {
  starting: { textKey: "voice.starting", tone: "waiting" },
  recording: { textKey: "voice.recording", icon: "ellipse", tone: "failed" },
  paused: { textKey: "voice.paused", icon: "pause", tone: "waiting" },
};

/** The recorder's state, timer and level bars. Nothing else is drawn again while they move. */
const LiveMeter = ({ phase }) => {
  const { t } = useTranslation();
  const { playTime } = useFormats();
  const levels = useMeter((meter) => meter.levels);
  const seconds = useMeter((meter) => Math.min(Math.floor(meter.seconds), LIMITS.voiceSeconds));
  const secondsLeft = LIMITS.voiceSeconds - seconds;
  const { textKey = "voice.upToLimit", ...badge } = BADGES[phase] ?? {};
  const isRecording = phase === "recording";

  return (
    <View style={styles.meter}>
      <Row isSpread>
        <Text role="timer" color={isRecording ? colors.text : colors.muted} style={styles.timer}>
          {playTime(seconds)}
        </Text>
        {secondsLeft <= COUNTDOWN_SECONDS && (
          <Badge tone="waiting" label={t("voice.timeLeft", { time: playTime(secondsLeft) })} />
        )}
        <View role="status">
          <Badge label={t(textKey)} {...badge} />
        </View>
      </Row>
      <Bars
        levels={[...Array(METER_BARS - levels.length).fill(0), ...levels]}
        height={48}
        litCount={isRecording ? METER_BARS : 0}
      />
    </View>
  );
};

export default LiveMeter;

const styles = StyleSheet.create({
  meter: { gap: space.xs },
  timer: { fontSize: 32, lineHeight: 40, fontWeight: "800", fontVariant: ["tabular-nums"] },
});
