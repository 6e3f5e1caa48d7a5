import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "../assets/theme";

/** A clock's face whose hands make a tick. */
const Logo = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
    <Rect width={96} height={96} rx={24} fill={colors.accent} />
    <Path
      d="M73.4 44A26 26 0 1 1 58 24.6M36 46l11 11 25-27"
      fill="none"
      stroke={colors.card}
      strokeWidth={8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default Logo;
