import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Chips from "../../../components/Chips";
import Row from "../../../components/Row";
import SearchField from "../../../components/SearchField";

const ProjectFilters = ({ filter, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row>
      <SearchField
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
        style={styles.search}
      />
      <Chips
        label={t("common.field.status")}
        options={["active", "archived"].map((value) => ({
          value,
          label: t(`officeProjects.status.${value}`),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </Row>
  );
};

export default ProjectFilters;

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 260 } });
