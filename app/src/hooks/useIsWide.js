import { useWindowDimensions } from "react-native";
import { size } from "../assets/theme";

const useIsWide = () => useWindowDimensions().width >= size.wide;

export default useIsWide;
