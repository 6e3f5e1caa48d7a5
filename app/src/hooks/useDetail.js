import { idField } from "@oranota/domain";
import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import useIsWide from "./useIsWide";

/**
 * Opens a row of a list: on a wide screen beside it, with its `id` in the address, and else as the
 * screen of that name. A tablet that is turned upright goes from the one to the other.
 */
const useDetail = (screen) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const id = idField.safeParse(useRoute().params?.open).data;

  useEffect(() => {
    if (!id || isWide || !isFocused) return;
    navigation.setParams({ open: undefined });
    navigation.navigate(screen, { id });
  }, [id, isWide, isFocused, navigation, screen]);

  return {
    id,
    open: (open) =>
      isWide ? navigation.setParams({ open }) : navigation.navigate(screen, { id: open }),
    close: () => navigation.setParams({ open: undefined }),
  };
};

export default useDetail;
