import { matchesSearch, projectChangeSchema } from "@oranota/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { colors, space } from "../../../assets/theme";
import FormSheet from "../../../components/FormSheet";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import SearchField from "../../../components/SearchField";
import Text from "../../../components/Text";
import useForm from "../../../hooks/useForm";
import useChangeProject from "../hooks/useChangeProject";

const SEARCH_FROM = 8;

const AssignmentSheet = ({ project, users, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const form = useForm(projectChangeSchema, { assignedUserIds: project.assignedUserIds });
  const saving = useChangeProject(project.id);
  const chosen = form.values.assignedUserIds;
  const offered = users.filter(({ id, active }) => active || project.assignedUserIds.includes(id));
  const found = offered.filter((user) => matchesSearch(search, [user.displayName, user.email]));
  const isLong = offered.length >= SEARCH_FROM;
  // A long list scrolls by itself, so that Save stays in sight.
  const height = useWindowDimensions().height / 2;

  function tickFor(ids) {
    const isTicked = ids.every((id) => chosen.includes(id));
    const others = chosen.filter((id) => !ids.includes(id));
    return {
      "aria-pressed": isTicked,
      accessibilityState: { selected: isTicked },
      after: <Icon name={isTicked ? "checkbox" : "square-outline"} color={colors.accent} />,
      onPress: () => form.set("assignedUserIds", isTicked ? others : [...others, ...ids]),
    };
  }

  return (
    <FormSheet title={t("officeProjects.users.assign")} {...{ form, saving, onClose }}>
      {() => (
        <>
          {isLong && <SearchField value={search} onChangeText={setSearch} />}
          <ScrollView
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            style={[styles.list, isLong && { height }]}
            contentContainerStyle={styles.rows}
          >
            {isLong && !search && (
              <ListRow title={t("inbox.all.userId")} {...tickFor(offered.map(({ id }) => id))} />
            )}
            {found.map(({ id, displayName, email }) => (
              <ListRow key={id} title={displayName} detail={email} {...tickFor([id])} />
            ))}
            {found.length === 0 && <Text kind="detail">{t("common.noMatch")}</Text>}
          </ScrollView>
        </>
      )}
    </FormSheet>
  );
};

export default AssignmentSheet;

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.sm },
  rows: { paddingHorizontal: space.sm },
});
