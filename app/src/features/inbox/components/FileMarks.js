import { attachmentsOfKind } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Badge from "../../../components/Badge";
import useFormats from "../../../hooks/useFormats";

/** Badges for a report's photos and voice notes, and for its files that are not here. */
const FileMarks = ({ report }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const notes = attachmentsOfKind(report, "voice");
  const length = formats.playTime(notes.reduce((sum, { durationSec }) => sum + durationSec, 0));
  const inState = (state) => report.attachments.filter(({ uploadState }) => uploadState === state);

  return [
    { name: "photos", files: attachmentsOfKind(report, "photo"), icon: "image" },
    { name: "voiceNotes", files: notes, icon: "mic" },
    { name: "onTheirWay", files: inState("pending"), icon: "time", tone: "waiting" },
    { name: "missing", files: inState("failed"), icon: "alert-circle", tone: "failed" },
  ]
    .filter(({ files }) => files.length > 0)
    .map(({ name, files, ...look }) => (
      <Badge
        key={name}
        label={t(`inbox.files.${name}`, { count: files.length, length })}
        {...look}
      />
    ));
};

export default FileMarks;
