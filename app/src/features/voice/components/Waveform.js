import { peaksOf } from "@oranota/client";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size } from "../../../assets/theme";
import useFormats from "../../../hooks/useFormats";
import Bars from "./Bars";

const BAR_PITCH = 5;
const BARS_HEIGHT = 32;
const STEP_SECONDS = 5;
// A quiet note is drawn larger, but the hiss of an empty one is not.
const QUIETEST_SCALE = 50;

/** A note's waveform as a slider: for finger, mouse, keyboard and screen reader. */
const Waveform = ({ note, label, position, disabled, onSeek }) => {
  const { t } = useTranslation();
  const { playTime } = useFormats();
  const { waveform, durationSec } = note;
  const [width, setWidth] = useState(0);
  // `left` is the slider's edge on the page. Nothing is sought before release, as a scroll may take over.
  const [drag, setDrag] = useState(null);
  const levels = useMemo(
    () => peaksOf(waveform?.length ? waveform : [0], Math.floor(width / BAR_PITCH)),
    [waveform, width],
  );

  const secondsAt = (x) => (x / width) * durationSec;
  const shown = drag ? secondsAt(drag.x) : position;
  const targets = {
    ArrowRight: position + STEP_SECONDS,
    ArrowUp: position + STEP_SECONDS,
    ArrowLeft: position - STEP_SECONDS,
    ArrowDown: position - STEP_SECONDS,
    Home: 0,
    End: durationSec,
  };

  const controls = {
    tabIndex: 0,
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, locationX } }) =>
      setDrag({ left: pageX - locationX, x: locationX }),
    onResponderMove: ({ nativeEvent: { pageX } }) =>
      setDrag(({ left }) => ({ left, x: pageX - left })),
    onResponderRelease({ nativeEvent: { pageX, locationX } }) {
      onSeek(secondsAt(drag ? pageX - drag.left : locationX));
      setDrag(null);
    },
    onResponderTerminate: () => setDrag(null),
    onKeyDown(event) {
      if (!(event.key in targets)) return;
      event.preventDefault();
      onSeek(targets[event.key]);
    },
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onSeek(actionName === "increment" ? targets.ArrowRight : targets.ArrowLeft),
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(position)}
      aria-valuetext={t("voice.position", {
        position: playTime(position),
        duration: playTime(durationSec),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.slider, !disabled && styles.enabled]}
      {...(!disabled && controls)}
    >
      <Bars
        levels={levels}
        height={BARS_HEIGHT}
        loudest={Math.max(QUIETEST_SCALE, ...levels)}
        litCount={Math.round((shown / durationSec) * levels.length)}
      />
    </View>
  );
};

export default Waveform;

const styles = StyleSheet.create({
  slider: { height: size.target, justifyContent: "center" },
  enabled: { cursor: "pointer", touchAction: "pan-y", userSelect: "none" },
});
