import { attachmentsOfKind, outcomeOfWrite } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Badge from "../../../components/Badge";
import Chips from "../../../components/Chips";
import Note from "../../../components/Note";
import NothingHere from "../../../components/NothingHere";
import ReportSummary from "../../../components/ReportSummary";
import Row from "../../../components/Row";
import StatusBadge from "../../../components/StatusBadge";

const Version = ({ report }) => {
  const { t } = useTranslation();
  if (report.deleted)
    return <NothingHere icon="trash-outline" text={t("transfer.conflict.deleted")} />;
  const counted = (field, kind) =>
    `${t(`common.field.${field}`)}: ${attachmentsOfKind(report, kind).length}`;
  return (
    <>
      <Row>
        <StatusBadge status={report.status} />
        <Badge icon="camera-outline" label={counted("photos", "photo")} />
        <Badge icon="mic-outline" label={counted("voiceNotes", "voice")} />
      </Row>
      <ReportSummary report={report} />
    </>
  );
};

const ConflictVersions = (versions) => {
  const { t } = useTranslation();
  const [side, setSide] = useState("rival");
  const options = ["rival", "own"].map((value) => ({
    value,
    label: t(`transfer.conflict.${value}`),
  }));
  return (
    <>
      <Note error={{ code: outcomeOfWrite(versions.rival, { history: [] }) }} />
      <Chips
        label={t("transfer.conflict.title")}
        options={options}
        value={side}
        onChange={setSide}
      />
      <Version report={versions[side]} />
    </>
  );
};

export default ConflictVersions;
