import { useTranslation } from "react-i18next";
import OfficePage from "../../components/OfficePage";
import ReportSummary from "../../components/ReportSummary";
import Screen from "../../components/Screen";
import { ReceiptCard, ReviewActions, useInboxReport } from "../../features/inbox";
import { PhotoGallery } from "../../features/photos";
import { SignatureCard } from "../../features/signature";
import { VoiceNotes } from "../../features/voice";
import useGoBack from "../../hooks/useGoBack";

/** `Frame` is `Screen`, or the pane beside the inbox. */
export const InboxReport = ({ id, Frame, onClose }) => {
  const { t } = useTranslation();
  const page = useInboxReport(id);
  return (
    <Frame
      title={t("inbox.report")}
      footer={page.data && <ReviewActions report={page.data} onDone={onClose} />}
      onClose={onClose}
    >
      <OfficePage page={page}>
        {(report) => (
          <>
            <ReceiptCard report={report} />
            <ReportSummary report={report} />
            <PhotoGallery report={report} />
            <VoiceNotes report={report} isOffice />
            <SignatureCard report={report} />
          </>
        )}
      </OfficePage>
    </Frame>
  );
};

const InboxReportScreen = ({ route }) => (
  <InboxReport id={route.params.id} Frame={Screen} onClose={useGoBack()} />
);

export default InboxReportScreen;
