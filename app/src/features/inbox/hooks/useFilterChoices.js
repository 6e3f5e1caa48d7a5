import { useTranslation } from "react-i18next";
import useOfficePage from "../../../hooks/useOfficePage";
import { filterChoicesRequest } from "../api/inboxApi";

/** The options for the filter's `userId` and `projectId`. Former workers and projects are among them. */
const useFilterChoices = () => {
  const { t } = useTranslation();
  const { users = [], projects = [] } = useOfficePage(filterChoicesRequest).data ?? {};
  return {
    userId: users.map(({ id, displayName, active }) => ({
      value: id,
      label: displayName,
      detail: active ? "" : t("users.state.deactivated"),
    })),
    projectId: projects.map(({ id, name, number, status }) => ({
      value: id,
      label: name,
      detail: [number, status === "archived" && t("officeProjects.status.archived")]
        .filter(Boolean)
        .join(" · "),
    })),
  };
};

export default useFilterChoices;
