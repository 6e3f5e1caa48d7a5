import { REPORT_TYPES } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../../assets/theme";
import Card from "../../../components/Card";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";

const Figure = ({ label, value, style }) => (
  <Card style={[styles.figure, style]}>
    <Text kind="detail">{label}</Text>
    <Text kind="title">{value}</Text>
  </Card>
);

const Figures = ({ statistics: { totalMinutes, countByType } }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Row style={styles.figures}>
      <Figure
        label={t("common.field.workingTime")}
        value={formats.duration(totalMinutes)}
        style={styles.hours}
      />
      {REPORT_TYPES.map((type) => (
        <Figure
          key={type}
          label={t(`statistics.count.${type}`)}
          value={formats.number(countByType[type])}
        />
      ))}
    </Row>
  );
};

export default Figures;

const styles = StyleSheet.create({
  figures: { alignItems: "stretch", gap: space.md },
  figure: { flexGrow: 1, flexBasis: 150, justifyContent: "space-between", gap: space.xs },
  hours: { flexBasis: 260 },
});
