import { Keyboard } from "react-native";
import Toast from "react-native-toast-message";
import errorText from "./errorText";

const show = (type, text1, visibilityTime) =>
  Toast.show({ type, text1, visibilityTime, position: Keyboard.isVisible() ? "top" : "bottom" });

export const showResult = (text) => show("success", text, 3000);

export const showError = (error) => show("error", errorText(error), 6000);
