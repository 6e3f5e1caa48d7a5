import { useTranslation } from "react-i18next";
import useRuntime from "../hooks/useRuntime";
import Button from "./Button";
import Note from "./Note";

/** Explains a denied permission with `text`, and shows the way to allow it. */
const PermissionNote = ({ text }) => {
  const { t } = useTranslation();
  const { open } = useRuntime().services.systemSettings;
  return (
    <Note tone="waiting" text={open ? text : `${text} ${t("common.allowInBrowser")}`}>
      {open && <Button label={t("common.openSettings")} icon="settings-outline" onPress={open} />}
    </Note>
  );
};

export default PermissionNote;
