import { useWindowDimensions } from "react-native";
import { size } from "../assets/theme";

const useIsWide = (from = size.wide) => useWindowDimensions().width >= from;

export default useIsWide;
