import Toast from "react-native-toast-message";
import errorText from "./errorText";

export const showResult = (text) =>
  Toast.show({ type: "success", text1: text, position: "bottom", visibilityTime: 3000 });

// At the top, where no keyboard can cover it.
export const showError = (error) =>
  Toast.show({ type: "error", text1: errorText(error), visibilityTime: 8000 });
