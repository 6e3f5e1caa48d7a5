import { referenceOf } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import useRuntime from "../../../hooks/useRuntime";
import useWorkspace from "../../../hooks/useWorkspace";
import { fetchReportPdf } from "../api/inboxApi";

const usePrintReport = () => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { sharing } = useRuntime().services;
  return useMutation({
    mutationFn: async (report) =>
      sharing.share({
        ...(await fetchReportPdf(api, report.id)),
        name: `${t(`common.reportOfType.${report.type}`)} ${referenceOf(report)}.pdf`,
      }),
  });
};

export default usePrintReport;
