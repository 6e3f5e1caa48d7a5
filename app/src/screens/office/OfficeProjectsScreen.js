import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DetailPane from "../../components/DetailPane";
import ListAndDetail from "../../components/ListAndDetail";
import Screen from "../../components/Screen";
import { NewProjectSheet, OfficeProjectList, ProjectFilters } from "../../features/officeProjects";
import useDetail from "../../hooks/useDetail";
import usePaging from "../../hooks/usePaging";
import { OfficeProject } from "./OfficeProjectScreen";

const ALL_ACTIVE = { search: "", status: "active" };

const OfficeProjectsScreen = () => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(ALL_ACTIVE);
  const paging = usePaging(filter);
  const { id, open, close } = useDetail("OfficeProject");
  const [isCreating, setIsCreating] = useState(false);

  function showCreated(project) {
    setIsCreating(false);
    setFilter(ALL_ACTIVE);
    open(project.id);
  }

  return (
    <Screen
      isFullWidth
      hasList
      title={t("common.tabs.OfficeProjects")}
      actions={
        <Button label={t("officeProjects.new")} icon="add" onPress={() => setIsCreating(true)} />
      }
    >
      <ListAndDetail
        filters={<ProjectFilters filter={filter} onChange={setFilter} />}
        pageNumber={paging.number}
        detail={id && <OfficeProject key={id} id={id} Frame={DetailPane} onClose={close} />}
      >
        <OfficeProjectList filter={filter} paging={paging} openId={id} onOpen={open} />
      </ListAndDetail>
      {isCreating && <NewProjectSheet onSaved={showCreated} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
};

export default OfficeProjectsScreen;
