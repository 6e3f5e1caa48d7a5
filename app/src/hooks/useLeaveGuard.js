import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import useConfirm from "./useConfirm";

/**
 * Asks before a screen is left while its form `isDirty`. Call `release()` before leaving after a save.
 * `guard(close)` gives a `close` that asks the same question, for a form in a sheet.
 */
const useLeaveGuard = (isDirty) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  const guard = (leave) => async () => {
    const mayLeave =
      !isDirty ||
      isReleased.current ||
      (await confirm({
        title: t("common.discardTitle"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.keepEditing"),
        isDestructive: true,
      }));
    if (mayLeave) leave();
  };

  usePreventRemove(isDirty, ({ data }) => guard(() => navigation.dispatch(data.action))());

  useEffect(() => {
    isReleased.current = false;
    if (!isDirty || Platform.OS !== "web") return;
    const ask = (event) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [isDirty]);

  return { guard, release: () => void (isReleased.current = true) };
};

export default useLeaveGuard;
