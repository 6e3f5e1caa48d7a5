import { Refusal } from "@oranota/domain";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import jpegOf from "./phoneJpeg";

// At full quality Android hands the file over as it is, so it is compressed only once.
const OPTIONS = { mediaTypes: ["images"], quality: 1 };
const LATE_RESULT_MS = 2000;

const sourcesOf = (result) =>
  (result?.assets ?? []).map(({ uri, mimeType, fileName }) => ({
    uri,
    mimeType,
    name: fileName ?? uri.split("/").at(-1),
  }));

export default {
  /** Opens the "camera", or the "library" for `limit` photos, and gives sources for `jpegOf`. */
  async pick(from, { limit, beforeLeaving }) {
    if (from === "camera" && !(await requestCameraPermissionsAsync()).granted)
      throw new Refusal("CAMERA_DENIED");
    await beforeLeaving();
    return sourcesOf(
      from === "camera"
        ? await launchCameraAsync(OPTIONS)
        : await launchImageLibraryAsync({
            ...OPTIONS,
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
            orderedSelection: true,
          }),
    );
  },

  /** What was picked while Android had ended the app. It may reach the new app a moment late. */
  async leftOver() {
    const result = await getPendingResultAsync();
    if (result) return sourcesOf(result);
    await new Promise((resolve) => setTimeout(resolve, LATE_RESULT_MS));
    return sourcesOf(await getPendingResultAsync());
  },

  jpegOf,
};
