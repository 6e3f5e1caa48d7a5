import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ChoiceField from "../../../components/ChoiceField";
import Row from "../../../components/Row";
import useFilterChoices from "../hooks/useFilterChoices";
import { statusOptions } from "../lib/filter";
import PeriodField from "./PeriodField";

const InboxFilters = ({ filter, onChange }) => {
  const { t } = useTranslation();
  const choices = useFilterChoices();
  const oneOrAll = (name) => ({
    options: [{ value: "", label: t(`inbox.all.${name}`) }, ...choices[name]],
    value: filter[name] ?? "",
    text: t("inbox.unknown"),
    onChange: (id) => onChange({ [name]: id || undefined }),
    style: styles.field,
  });

  return (
    <Row style={styles.fields}>
      <PeriodField value={filter} onChange={onChange} style={styles.field} />
      <ChoiceField
        label={t("common.field.status")}
        options={statusOptions(t)}
        value={filter.status}
        onChange={(status) => onChange({ status })}
        style={styles.field}
      />
      <ChoiceField label={t("common.field.worker")} {...oneOrAll("userId")} />
      <ChoiceField label={t("common.field.project")} {...oneOrAll("projectId")} />
    </Row>
  );
};

export default InboxFilters;

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start" },
  field: { flexGrow: 1, flexBasis: 145 },
});
