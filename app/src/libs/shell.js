import * as SplashScreen from "expo-splash-screen";

SplashScreen.preventAutoHideAsync();

export default {
  /** A phone's splash screen does not come back once it has gone. */
  setSplash: (isShown) => isShown || SplashScreen.hide(),
  // A phone's screen reader goes by the system's language.
  setLanguage() {},
};
