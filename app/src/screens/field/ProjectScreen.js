import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Loaded from "../../components/Loaded";
import Screen from "../../components/Screen";
import { ProjectDetails, useProject } from "../../features/projects";
import { ReportList, useCreateReport } from "../../features/reports";
import { SyncBadge } from "../../features/transfer";

const ProjectScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const projectId = route.params.id;
  const query = useProject(projectId);
  const project = query.data;
  const createReport = useCreateReport();
  const openReport = (id) => navigation.navigate("Report", { id });

  const footer = project?.status === "active" && (
    <Button
      look="main"
      icon="add"
      label={t("reports.new")}
      isBusy={createReport.isPending}
      onPress={() => createReport.mutate({ projectId }, { onSuccess: openReport })}
    />
  );
  return (
    <Screen
      title={project?.name ?? t("common.field.project")}
      subtitle={project?.number}
      hasList={Boolean(project)}
      footer={footer}
    >
      <Loaded query={query}>
        {() => (
          <ReportList
            projectId={projectId}
            header={<ProjectDetails project={project} />}
            emptyText={t("projects.noReports")}
            onOpen={openReport}
            renderSyncBadge={({ syncState }) => (
              <SyncBadge state={syncState} onPress={() => navigation.navigate("Transfer")} />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default ProjectScreen;
