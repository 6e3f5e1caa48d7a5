// The native half of react-native-svg's toDataURL.
import { NativeModules, Platform } from "react-native";

export const svgView = { answersWithNothing: false };

beforeEach(() => void (svgView.answersWithNothing = false));

Object.assign(NativeModules.RNSVGSvgViewModule, {
  async toDataURL(_view, options, answer) {
    const base64 = (await globalThis.host.pictures.transparentPng()).toString("base64");
    if (options || svgView.answersWithNothing) answer();
    else answer(Platform.OS === "ios" ? base64.replace(/.{64}/g, "$&\r\n") : base64);
  },
});
