import { useTranslation } from "react-i18next";
import useFormats from "../hooks/useFormats";
import Loaded from "./Loaded";
import Note from "./Note";

/** Like `Loaded`, for a `useOfficePage`. Above an answer that may be out of date, it says its age. */
const OfficePage = ({ page, children }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { staleSince: since } = page;
  return (
    <>
      <Note
        tone="waiting"
        text={since && t("inbox.stale", { age: formats.age(since), time: formats.dateTime(since) })}
      />
      <Loaded query={page}>{children}</Loaded>
    </>
  );
};

export default OfficePage;
