import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showResult } from "../../../components/toast";
import useWorkspace from "../../../hooks/useWorkspace";

const useDeleteReport = (onDeleted) => {
  const { t } = useTranslation();
  const { reports } = useWorkspace();
  return useMutation({
    mutationFn: (id) => reports.remove(id),
    onSuccess() {
      showResult(t("reports.deleted"));
      onDeleted();
    },
  });
};

export default useDeleteReport;
