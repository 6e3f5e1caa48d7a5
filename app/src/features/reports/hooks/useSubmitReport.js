import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import errorText from "../../../components/errorText";
import { showResult } from "../../../components/toast";
import useConfirm from "../../../hooks/useConfirm";
import useWorkspace from "../../../hooks/useWorkspace";

const useSubmitReport = () => {
  const { t } = useTranslation();
  const { reports } = useWorkspace();
  const confirm = useConfirm();
  return useMutation({
    mutationFn: (id) => reports.submit(id),
    meta: { showsOwnError: true },
    onSuccess: () => showResult(t("reports.submitted")),
    onError: (error) =>
      void confirm({
        title: t("reports.cannotSubmit"),
        message: errorText(error),
        cancelLabel: null,
      }),
  });
};

export default useSubmitReport;
