import { useTranslation } from "react-i18next";
import Note from "./Note";
import Progress from "./Progress";
import Text from "./Text";

const sum = (files, field) => files.reduce((total, file) => total + file[field], 0);

/** How many of a report's files have reached the office, while not all have. */
const FileProgress = ({ attachments }) => {
  const { t } = useTranslation();
  const count = (state) => attachments.filter(({ uploadState }) => uploadState === state).length;
  const arrived = t("transfer.filesArrived", {
    arrived: count("uploaded"),
    count: attachments.length,
  });
  return (
    <>
      {count("pending") > 0 && (
        <>
          <Text kind="label">{arrived}</Text>
          <Progress
            label={arrived}
            share={sum(attachments, "receivedBytes") / sum(attachments, "sizeBytes")}
          />
        </>
      )}
      {count("failed") > 0 && (
        <Note tone="waiting" text={t("transfer.filesMissing", { count: count("failed") })} />
      )}
    </>
  );
};

export default FileProgress;
