import { useTranslation } from "react-i18next";
import NothingHere from "../../../components/NothingHere";
import OfficePage from "../../../components/OfficePage";
import Pager from "../../../components/Pager";
import useProjectPage from "../hooks/useProjectPage";
import ProjectRows from "./ProjectRows";

const OfficeProjectList = ({ filter, paging, openId, onOpen }) => {
  const { t } = useTranslation();
  const page = useProjectPage(filter, paging.cursor);
  const emptyText = t(filter.search ? "common.noMatch" : `officeProjects.empty.${filter.status}`);
  return (
    <OfficePage page={page}>
      {({ projects, nextCursor }) =>
        projects.length === 0 && !paging.cursor ? (
          <NothingHere icon="folder-open-outline" text={emptyText} />
        ) : (
          <>
            <ProjectRows {...{ projects, openId, onOpen }} />
            <Pager paging={paging} nextCursor={nextCursor} />
          </>
        )
      }
    </OfficePage>
  );
};

export default OfficeProjectList;
