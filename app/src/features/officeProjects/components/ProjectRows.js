import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { size } from "../../../assets/theme";
import Records from "../../../components/Records";
import Text from "../../../components/Text";
import useIsWide from "../../../hooks/useIsWide";

const ProjectRows = ({ projects, openId, onOpen }) => {
  const { t } = useTranslation();
  const isRoomy = useIsWide(size.roomy) && !openId;
  const name = (project) => <Text kind="strong">{project.name}</Text>;
  const summary = (project) => (
    <View>
      {name(project)}
      <Text kind="detail">
        {[project.number, project.customerName, project.address].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
  const column = (title, field, flex) => ({
    title,
    flex,
    render: (project) => <Text>{project[field]}</Text>,
  });
  const allColumns = [
    { title: t("common.field.project"), flex: 2, render: name },
    column(t("common.field.projectNumber"), "number", 1),
    column(t("common.field.customer"), "customerName", 2),
    column(t("common.field.address"), "address", 2),
  ];

  return (
    <Records
      label={t("common.tabs.OfficeProjects")}
      columns={isRoomy ? allColumns : [{ title: t("common.field.project"), render: summary }]}
      rows={projects}
      openId={openId}
      onOpen={({ id }) => onOpen(id)}
      renderCard={summary}
    />
  );
};

export default memo(ProjectRows);
