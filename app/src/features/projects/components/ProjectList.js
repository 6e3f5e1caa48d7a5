import { coordinatesOf, matchesSearch } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { space } from "../../../assets/theme";
import Card from "../../../components/Card";
import Loaded from "../../../components/Loaded";
import LoadingCards from "../../../components/LoadingCards";
import NothingHere from "../../../components/NothingHere";
import { columnStyle } from "../../../components/Screen";
import SearchField from "../../../components/SearchField";
import Text from "../../../components/Text";
import useIsFirstSync from "../../../hooks/useIsFirstSync";
import useProjects from "../../../hooks/useProjects";

const ProjectCard = ({ project, onOpen }) => {
  const whose = [project.number, project.customerName].filter(Boolean).join(" · ");
  const where = project.address || coordinatesOf(project);
  return (
    <Card title={project.name} onPress={() => onOpen(project.id)} style={styles.card}>
      {whose ? <Text>{whose}</Text> : null}
      {where ? <Text kind="detail">{where}</Text> : null}
    </Card>
  );
};

const ProjectList = ({ onOpen }) => {
  const { t } = useTranslation();
  const projects = useProjects();
  const isFirstSync = useIsFirstSync();
  const [search, setSearch] = useState("");
  const all = projects.data ?? [];
  const found = all.filter(({ name, number, customerName, address }) =>
    matchesSearch(search, [name, number, customerName, address]),
  );
  const nothing =
    all.length > 0 ? (
      <NothingHere icon="search" text={t("common.noMatch")} />
    ) : (
      <NothingHere icon="location-outline" text={t("projects.empty")} />
    );

  return (
    <FlatList
      data={found}
      renderItem={({ item }) => <ProjectCard project={item} onOpen={onOpen} />}
      ListHeaderComponent={
        all.length > 0 ? <SearchField value={search} onChangeText={setSearch} /> : null
      }
      ListEmptyComponent={
        <Loaded query={projects}>{() => (isFirstSync ? <LoadingCards /> : nothing)}</Loaded>
      }
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={columnStyle}
    />
  );
};

export default ProjectList;

const styles = StyleSheet.create({ card: { gap: space.xs } });
