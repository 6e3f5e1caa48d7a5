import { idField } from "@oranota/domain";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";
import useIsWide from "./useIsWide";

/**
 * Opens a row of a list: on a wide screen beside it, with its `id` in the address, and else as the
 * screen of that name.
 */
const useDetail = (screen) => {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const id = idField.safeParse(useRoute().params?.open).data;

  return {
    id,
    open: useCallback(
      (open) =>
        isWide ? navigation.setParams({ open }) : navigation.navigate(screen, { id: open }),
      [isWide, navigation, screen],
    ),
    close: () => navigation.setParams({ open: undefined }),
  };
};

export default useDetail;
