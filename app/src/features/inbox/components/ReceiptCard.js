import { referenceOf } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import FileProgress from "../../../components/FileProgress";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import ReviewBadge from "./ReviewBadge";

const ReceiptCard = ({ report }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card title={referenceOf(report)} aside={<ReviewBadge status={report.status} />}>
      <Text kind="detail">
        {t("inbox.receivedAt", { time: formats.dateTime(report.receivedAt) })}
      </Text>
      <FileProgress attachments={report.attachments} />
    </Card>
  );
};

export default ReceiptCard;
