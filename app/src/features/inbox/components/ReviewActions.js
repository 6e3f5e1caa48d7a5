import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button";
import Row from "../../../components/Row";
import usePrintReport from "../hooks/usePrintReport";
import useReviewReport from "../hooks/useReviewReport";

const ReviewActions = ({ report }) => {
  const { t } = useTranslation();
  const print = usePrintReport();
  const review = useReviewReport();
  return (
    <Row style={styles.actions}>
      <Button
        label={t("inbox.print")}
        icon="print-outline"
        isBusy={print.isPending}
        onPress={() => print.mutate(report)}
        style={styles.action}
      />
      {report.status === "submitted" && (
        <Button
          look="main"
          label={t("inbox.markReviewed")}
          isBusy={review.isPending}
          onPress={() => review.mutate(report.id)}
          style={styles.action}
        />
      )}
    </Row>
  );
};

export default ReviewActions;

const styles = StyleSheet.create({ actions: { alignItems: "stretch" }, action: { flexGrow: 1 } });
