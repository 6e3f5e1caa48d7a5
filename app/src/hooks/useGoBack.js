import { useNavigation } from "@react-navigation/native";

/** Gives the way back. A screen that was opened by its address has none beneath it, and goes home. */
const useGoBack = () => {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(navigation.getState().routeNames[0]);
};

export default useGoBack;
