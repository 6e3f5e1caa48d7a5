import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import useConfirm from "../../../hooks/useConfirm";
import useWorkspace from "../../../hooks/useWorkspace";

const useDiscardTake = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { recorder } = useWorkspace().voice;
  return useMutation({
    async mutationFn(take) {
      await recorder.pause();
      const isSure = await confirm({
        title: t("voice.discardTitle"),
        message: t("voice.cannotBeUndone"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("voice.keep"),
        isDestructive: true,
      });
      if (isSure) await recorder.discard(take);
    },
  });
};

export default useDiscardTake;
