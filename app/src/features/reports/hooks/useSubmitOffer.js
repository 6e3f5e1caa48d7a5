import { useTranslation } from "react-i18next";
import useConfirm from "../../../hooks/useConfirm";
import missingBesidesSignature from "../lib/missingBesidesSignature";
import useSubmitReport from "./useSubmitReport";

/** Gives `offer(report)`, which asks whether to submit a report that has just been signed, if it can be. */
const useSubmitOffer = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const submit = useSubmitReport();
  return async (report) => {
    if (missingBesidesSignature(report).length > 0) return;
    const isWanted = await confirm({
      title: t("reports.offerSubmit.title"),
      message: t("reports.offerSubmit.message"),
      confirmLabel: t("reports.submit"),
      cancelLabel: t("reports.offerSubmit.no"),
    });
    if (isWanted) submit.mutate(report.id);
  };
};

export default useSubmitOffer;
