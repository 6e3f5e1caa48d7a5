import { detach } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import useConfirm from "../../../hooks/useConfirm";
import useWorkspace from "../../../hooks/useWorkspace";

const useDeleteNote = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { reports, voice } = useWorkspace();
  return useMutation({
    async mutationFn({ id, reportId }) {
      voice.player.pause();
      const isSure = await confirm({
        title: t("voice.deleteTitle"),
        message: t("voice.cannotBeUndone"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (isSure) await reports.change(reportId, (report) => detach(report, id));
    },
  });
};

export default useDeleteNote;
