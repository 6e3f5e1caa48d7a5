import { isHandedIn } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import FileProgress from "../../../components/FileProgress";
import Note from "../../../components/Note";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import useOutbox from "../hooks/useOutbox";
import SyncBadge from "./SyncBadge";

const Failure = ({ reportId }) => (
  <Note error={useOutbox(reportId).data?.find(({ isFailed }) => isFailed)} />
);

/** How far a report has come on its way to the office. A draft shows it only when that has failed. */
const ReportTransfer = ({ report, onOpenTransfer }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, syncState, receivedAt, attachments } = report;
  const hasFailed = syncState === "failed";
  if (syncState === "local" || !(isHandedIn(report) || hasFailed)) return null;

  return (
    <Card
      title={t("transfer.title")}
      aside={<SyncBadge state={syncState} onPress={onOpenTransfer} />}
    >
      {isHandedIn(report) && (
        <Text>
          {receivedAt
            ? t("transfer.received", { time: formats.dateTime(receivedAt) })
            : t("transfer.notYetReceived")}
        </Text>
      )}
      <FileProgress attachments={attachments} />
      {hasFailed && <Failure reportId={id} />}
      {hasFailed && <Button label={t("transfer.show")} onPress={onOpenTransfer} />}
    </Card>
  );
};

export default ReportTransfer;
