import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";

/** Calls `action` when the component goes, shows another report, or is covered by another screen. */
const useOnLeave = (reportId, action) => {
  // A phone draws sheets outside the navigator, where useFocusEffect would throw.
  const navigation = useContext(NavigationContext);
  const leave = useEffectEvent(action);
  useEffect(() => {
    const unsubscribe = navigation?.addListener("blur", () => leave());
    return () => {
      unsubscribe?.();
      leave();
    };
  }, [navigation, reportId]);
};

export default useOnLeave;
