import {
  entryMinutes,
  formatsFor,
  isBlankRow,
  materialsOf,
  totalMinutes,
  translator,
} from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../assets/theme";
import Card from "./Card";
import Row from "./Row";
import Text from "./Text";

const Details = ({ lines }) =>
  lines.filter(Boolean).map((line, index) => (
    <Text key={index} kind="detail">
      {line}
    </Text>
  ));

const Entry = ({ entry, t, formats }) => (
  <View>
    <Row isSpread style={styles.line}>
      <Text kind="strong">{formats.timeSpan(entry)}</Text>
      <Text>{formats.duration(entryMinutes(entry))}</Text>
    </Row>
    {entry.activity ? <Text>{entry.activity}</Text> : null}
    <Details
      lines={[
        entry.breakMinutes && t("common.breakOf", { minutes: entry.breakMinutes }),
        formats.clockChange(entry),
      ]}
    />
  </View>
);

/**
 * What a report says, to read, as cards: for its writer, the customer and the office. It takes the
 * store's report or the server's, and may be in another `language` than the app.
 */
const ReportSummary = ({ report, language }) => {
  const { i18n } = useTranslation();
  const t = translator(language ?? i18n.language);
  const formats = formatsFor(language ?? i18n.language);
  const filled = (rows) => rows.filter((row) => !isBlankRow(row));
  const materials = filled(materialsOf(report));
  const whose = [report.projectNumber, report.customerName].filter(Boolean).join(" · ");

  return (
    <>
      <Card title={report.projectName ?? t("common.noProject")}>
        <View>
          <Row isSpread style={styles.line}>
            <Text>{t(`common.reportOfType.${report.type}`)}</Text>
            <Text>{report.date && formats.day(report.date)}</Text>
          </Row>
          {report.workerName ? <Text>{report.workerName}</Text> : null}
          <Details lines={[whose, report.address]} />
        </View>
      </Card>
      <Card title={t("common.field.workingTime")}>
        {filled(report.entries).map((entry) => (
          <Entry key={entry.id} {...{ entry, t, formats }} />
        ))}
        <Row isSpread style={styles.total}>
          <Text kind="heading">{t("common.field.total")}</Text>
          <Text kind="heading">{formats.duration(totalMinutes(report.entries))}</Text>
        </Row>
      </Card>
      {materials.length > 0 && (
        <Card title={t("common.field.materials")}>
          {materials.map(({ id, description, quantity, unit }) => (
            <View key={id} style={styles.material}>
              <Text style={styles.fill}>{description}</Text>
              <Text
                kind="strong"
                style={styles.amount}
              >{`${formats.quantity(quantity ?? "")} ${unit}`}</Text>
            </View>
          ))}
        </Card>
      )}
      {report.description.trim() ? (
        <Card title={t("common.field.description")}>
          <Text selectable>{report.description.trim()}</Text>
        </Card>
      ) : null}
    </>
  );
};

export default ReportSummary;

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  total: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
  material: { flexDirection: "row", gap: space.md },
  fill: { flex: 1 },
  amount: { maxWidth: "50%", textAlign: "right" },
});
