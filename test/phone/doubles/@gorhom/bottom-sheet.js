// The real sheet shows nothing until native code has measured it.
export { View as default, ScrollView as BottomSheetScrollView } from "react-native";
