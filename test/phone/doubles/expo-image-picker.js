import { Platform } from "react-native";
import { later } from "../system";
import { File, Paths } from "./expo-file-system";

let isAllowed;
let pendingResult;
let fileCount = 0;

export const camera = {
  /** What the user says when asked for the camera. */
  willBeAllowed: true,

  /** The `{ bytes, mimeType }` that the next launch gives, whatever its limit. None means Cancel. */
  next: [],

  /** Android ends the app during the next launch, which then never answers. */
  endsTheApp: false,
  isOpen: false,

  /** After such an end, the user finishes, and Android keeps the result for the new app. */
  finishLate: () => void (pendingResult = takeResult()),
};

beforeEach(() => {
  Object.assign(camera, { willBeAllowed: true, next: [], endsTheApp: false, isOpen: false });
  isAllowed = false;
  pendingResult = null;
});

function takeResult() {
  const assets = camera.next.splice(0).map(({ bytes, mimeType }) => {
    const file = new File(Paths.cache, `picked-${++fileCount}`);
    file.write(bytes);
    return { uri: file.uri, mimeType, fileName: null, width: 0, height: 0 };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export async function launchImageLibraryAsync() {
  camera.isOpen = true;
  await (camera.endsTheApp ? new Promise(() => {}) : later());
  camera.isOpen = false;
  return takeResult();
}

export async function launchCameraAsync() {
  if (!isAllowed) throw new Error("Missing camera permission");
  return launchImageLibraryAsync();
}

export async function requestCameraPermissionsAsync() {
  isAllowed = camera.willBeAllowed;
  return { granted: isAllowed };
}

export async function getPendingResultAsync() {
  const result = Platform.OS === "android" ? pendingResult : null;
  pendingResult = null;
  return result;
}
