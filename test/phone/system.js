// What the phone's system does to the app. NetInfo's own code runs, on a double of its native half.
import { AppState, DeviceEventEmitter, Dimensions, NativeModules, Platform } from "react-native";

let isConnected;

const connection = () => ({
  type: isConnected === false ? "none" : "cellular",
  isConnected,
  // Only Android gives a verdict of its own. Without one, NetInfo would go and ask Google.
  ...(Platform.OS === "android" && { isInternetReachable: Boolean(isConnected) }),
});

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => connection(),
});

AppState.addEventListener = (event, listener) =>
  DeviceEventEmitter.addListener(`appState.${event}`, listener);

const size = { width: 360, height: 740, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });

/** Native calls answer on a later turn, so those that are not awaited really overlap. */
export const later = () => new Promise(jest.requireActual("node:timers").setImmediate);

export const system = {
  /** "active", "inactive" or "background". */
  setAppState(phase) {
    AppState.currentState = phase;
    DeviceEventEmitter.emit("appState.change", phase);
  },

  hasNetwork: () => isConnected !== false,

  /** Without a network every request fails. iOS tells an app in the background of no change. */
  setNetwork(value) {
    isConnected = value;
    if (Platform.OS === "android" || AppState.currentState !== "background")
      DeviceEventEmitter.emit("netInfo.networkStatusDidChange", connection());
  },
};

beforeEach(() => {
  AppState.currentState = "active";
  isConnected = null;
});
