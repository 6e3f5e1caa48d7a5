import * as Location from "expo-location";

// A browser that may locate but finds nothing has this status, yet says `granted: false`.
const isGranted = ({ status }) => status === "granted";

export default {
  ask: async () => isGranted(await Location.requestForegroundPermissionsAsync()),
  isAllowed: async () => isGranted(await Location.getForegroundPermissionsAsync()),

  /** `{ lat, lng, accuracy }`, the last in metres or null. It may never answer. */
  async position() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // A browser would otherwise answer with where it was yesterday.
      maximumAge: 0,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
  },
};
