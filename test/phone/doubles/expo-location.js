import { Platform } from "react-native";
import { later, system } from "../system";

/** `status` is the permission's. `requests` counts how often it was asked for. */
export const locator = {};

beforeEach(() => Object.assign(locator, { status: "granted", requests: 0 }));

let resumption;
afterEach(() => clearTimeout(resumption));

export const Accuracy = { High: 4 };

export async function getForegroundPermissionsAsync() {
  await later();
  return { status: locator.status, granted: locator.status === "granted" };
}

export async function requestForegroundPermissionsAsync() {
  locator.requests += 1;
  // Android pauses the app for every request, even for one that it refuses without a dialog.
  if (Platform.OS === "android") {
    system.setAppState("background");
    resumption = setTimeout(() => system.setAppState("active"), 20);
  }
  return getForegroundPermissionsAsync();
}

export async function getCurrentPositionAsync() {
  await later();
  if (locator.status !== "granted") throw new Error("Not authorized to use location services");
  return { coords: { latitude: 51.31271, longitude: 9.47975, accuracy: 7.4 } };
}
