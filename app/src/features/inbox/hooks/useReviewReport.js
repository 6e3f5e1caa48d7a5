import { useTranslation } from "react-i18next";
import { showResult } from "../../../components/toast";
import useOfficeChange from "../../../hooks/useOfficeChange";
import { reviewReport } from "../api/inboxApi";

const useReviewReport = () => {
  const { t } = useTranslation();
  return useOfficeChange(reviewReport, { onSuccess: () => showResult(t("inbox.markedReviewed")) });
};

export default useReviewReport;
