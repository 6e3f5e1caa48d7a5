import { isHandedIn, referenceOf } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import Loaded from "../../components/Loaded";
import ReportSummary from "../../components/ReportSummary";
import Screen from "../../components/Screen";
import Sheet from "../../components/Sheet";
import StatusBadge from "../../components/StatusBadge";
import { ReportMails } from "../../features/mail";
import { PhotoGallery, PhotoPicker } from "../../features/photos";
import {
  DeleteReportButton,
  DraftActions,
  DraftForm,
  DraftHead,
  SignedActions,
  useDraft,
  useReportOutline,
} from "../../features/reports";
import { SignatureCard } from "../../features/signature";
import { ReportTransfer } from "../../features/transfer";
import { VoiceNotes, VoiceRecorder } from "../../features/voice";
import useGoBack from "../../hooks/useGoBack";

const Frame = ({ report, navigation, footer, children }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const actions = (
    <>
      <StatusBadge status={report.status} />
      {!isHandedIn(report) && <DeleteReportButton id={report.id} onDeleted={goBack} />}
    </>
  );
  return (
    <Screen
      title={t(report.touched ? "reports.one" : "reports.new")}
      subtitle={referenceOf(report)}
      actions={report.touched ? actions : null}
      footer={footer}
    >
      <ReportTransfer report={report} onOpenTransfer={() => navigation.navigate("Transfer")} />
      {children}
    </Screen>
  );
};

const DraftReport = ({ report, navigation }) => {
  const { t } = useTranslation();
  const { id } = report;
  const draft = useDraft(id);
  const goBack = useGoBack();
  const [attaching, setAttaching] = useState(null);

  const sign = () => navigation.navigate("Signature", { id });
  const photoPicker = <PhotoPicker report={report} />;
  const voiceNotes = <VoiceNotes report={report} isEditable />;
  return (
    <Frame
      {...{ report, navigation }}
      footer={<DraftActions {...{ id, draft }} onSaved={goBack} onSign={sign} />}
    >
      <DraftHead
        draft={draft}
        projectName={report.projectName}
        onNewProject={() => navigation.navigate("NewProject", { reportId: id })}
      />
      <DraftForm draft={draft} />
      <PhotoGallery report={report} />
      {voiceNotes}
      <ButtonRow>
        <Button
          icon="camera-outline"
          label={t("reports.attachPhoto")}
          onPress={() => setAttaching("photo")}
        />
        <Button
          icon="mic-outline"
          label={t("voice.record")}
          onPress={() => setAttaching("voice")}
        />
      </ButtonRow>
      {attaching && (
        <Sheet title={t("reports.attachments")} onClose={() => setAttaching(null)}>
          {attaching === "photo" && photoPicker}
          <VoiceRecorder report={report} />
          {voiceNotes}
          {attaching === "voice" && photoPicker}
        </Sheet>
      )}
    </Frame>
  );
};

const SignedReport = ({ report, navigation }) => (
  <Frame
    {...{ report, navigation }}
    footer={!isHandedIn(report) && <SignedActions id={report.id} />}
  >
    <ReportSummary report={report} />
    <PhotoGallery report={report} />
    <VoiceNotes report={report} />
    <SignatureCard report={report} />
    <ReportMails
      report={report}
      onCompose={(params) => navigation.navigate("SendMail", { id: report.id, ...params })}
    />
  </Frame>
);

const ReportScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useReportOutline(route.params.id);
  const report = query.data;
  if (!report) {
    return (
      <Screen title={t("reports.one")}>
        <Loaded query={query} />
      </Screen>
    );
  }
  const Report = report.status === "draft" ? DraftReport : SignedReport;
  return <Report key={report.id} {...{ report, navigation }} />;
};

export default ReportScreen;
