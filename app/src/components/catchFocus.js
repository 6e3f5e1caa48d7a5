import { Platform } from "react-native";

/** A browser drops the focus of what is disabled or removed. If it has, `element` gets it. */
export default function catchFocus(element) {
  if (Platform.OS === "web" && document.activeElement === document.body) element?.focus();
}
