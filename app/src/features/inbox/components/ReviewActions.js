import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import usePrintReport from "../hooks/usePrintReport";
import useReviewReport from "../hooks/useReviewReport";

const ReviewActions = ({ report, onDone }) => {
  const { t } = useTranslation();
  const print = usePrintReport();
  const review = useReviewReport();
  return (
    <ButtonRow>
      <Button
        label={t("inbox.print")}
        icon="print-outline"
        isBusy={print.isPending}
        onPress={() => print.mutate(report)}
      />
      {report.status === "submitted" ? (
        <Button
          look="main"
          label={t("inbox.markReviewed")}
          isBusy={review.isPending}
          onPress={() => review.mutate(report.id)}
        />
      ) : (
        <Button look="main" label={t("common.done")} onPress={onDone} />
      )}
    </ButtonRow>
  );
};

export default ReviewActions;
