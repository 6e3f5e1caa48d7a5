import { coordinatesOf, REPORT_TYPES } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import Chips from "../../../components/Chips";
import ChoiceField from "../../../components/ChoiceField";
import DateField from "../../../components/DateField";
import useIsFirstSync from "../../../hooks/useIsFirstSync";
import useProjects from "../../../hooks/useProjects";
import useDraftValue from "../hooks/useDraftValue";

const optionOf = (project) => ({
  value: project.id,
  label: project.name,
  detail: [project.number, project.customerName, project.address, coordinatesOf(project)]
    .filter(Boolean)
    .join(" · "),
});

/** Type, project and date. `projectName` also names a project that has left the picker. */
const DraftHead = ({ draft, projectName, onNewProject }) => {
  const { t } = useTranslation();
  const projects = useProjects();
  const isFirstSync = useIsFirstSync();
  const [type, projectId, date, isChecked] = useDraftValue(draft, ({ report, ...state }) => [
    report.type,
    report.projectId,
    report.date,
    state.isChecked,
  ]);
  const set = (name) => (value) => draft.change(() => ({ [name]: value }));

  return (
    <Card>
      <Chips
        label={t("common.field.type")}
        options={REPORT_TYPES.map((value) => ({ value, label: t(`common.type.${value}`) }))}
        fill
        value={type}
        onChange={set("type")}
      />
      <ChoiceField
        label={t("common.field.project")}
        placeholder={t("reports.chooseProject")}
        options={projects.data?.map(optionOf) ?? []}
        value={projectId}
        text={projectName}
        emptyText={t(isFirstSync || projects.isPending ? "common.loading" : "reports.noProjects")}
        action={{ label: t("projects.newHere"), icon: "location-outline", onPress: onNewProject }}
        problem={isChecked && !projectId ? { code: "PROJECT_MISSING" } : projects.error}
        onChange={set("projectId")}
      />
      <DateField label={t("common.field.date")} value={date} onChange={set("date")} />
    </Card>
  );
};

export default DraftHead;
