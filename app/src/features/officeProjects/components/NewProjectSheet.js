import { useState } from "react";
import { useTranslation } from "react-i18next";
import useRuntime from "../../../hooks/useRuntime";
import useCreateProject from "../hooks/useCreateProject";
import ProjectSheet from "./ProjectSheet";

const NewProjectSheet = ({ onSaved, onClose }) => {
  const { t } = useTranslation();
  const [id] = useState(useRuntime().services.crypto.uuid);
  const saving = useCreateProject(id);
  return <ProjectSheet title={t("officeProjects.new")} {...{ saving, onSaved, onClose }} />;
};

export default NewProjectSheet;
