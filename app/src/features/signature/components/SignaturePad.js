import { useRef, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { colors, radius, space, tones } from "../../../assets/theme";
import Text from "../../../components/Text";
import { PAD, pathOf } from "../lib/strokes";

const INK = {
  fill: "none",
  stroke: colors.text,
  strokeWidth: 8,
  strokeLinecap: "round",
  strokeLinejoin: "round",
};

const within = (limit, value) => Math.round(Math.min(limit, Math.max(0, value)));

/** Shows `strokes` and the one being drawn, which `onStroke` gets when the finger lifts. */
const SignaturePad = ({ svgRef, label, hint, isFaulty, strokes, onTouch, onStroke }) => {
  const width = useRef(PAD.width);
  const pen = useRef(null);
  const [wetPath, setWetPath] = useState(null);

  // Android measures locationX from whichever view is under the finger, so only the first one counts.
  function extend({ nativeEvent: { pageX, pageY, identifier } }) {
    const { left, top, finger, stroke } = pen.current;
    if (identifier !== finger) return;
    const scale = PAD.width / width.current;
    stroke.push([
      within(PAD.width, (pageX - left) * scale),
      within(PAD.height, (pageY - top) * scale),
    ]);
    setWetPath(pathOf(stroke));
  }

  function begin(event) {
    const { pageX, pageY, locationX, locationY, identifier: finger } = event.nativeEvent;
    pen.current = { left: pageX - locationX, top: pageY - locationY, finger, stroke: [] };
    extend(event);
    onTouch();
    // This keeps Android's own scrolling from taking the touch.
    return true;
  }

  function lift() {
    setWetPath(null);
    onStroke(pen.current.stroke);
    // Not sooner: the pad moves when the keyboard goes.
    Keyboard.dismiss();
  }

  return (
    <View style={[styles.frame, isFaulty && styles.faulty]}>
      <Svg
        ref={svgRef}
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${PAD.width} ${PAD.height}`}
        preserveAspectRatio="none"
      >
        <Rect width={PAD.width} height={PAD.height} fill={colors.card} />
        {strokes.length > 0 && <Path d={strokes.map(pathOf).join("")} {...INK} />}
        {wetPath && <Path d={wetPath} {...INK} />}
      </Svg>
      <View style={styles.line}>
        <Text kind="detail">{hint}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={extend}
        onResponderRelease={lift}
        onResponderTerminate={lift}
        style={[StyleSheet.absoluteFill, styles.surface]}
      />
    </View>
  );
};

export default SignaturePad;

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PAD.width / PAD.height,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    userSelect: "none",
  },
  faulty: { borderColor: tones.failed.text },
  line: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  surface: Platform.select({ web: { touchAction: "none", cursor: "crosshair" }, default: {} }),
});
