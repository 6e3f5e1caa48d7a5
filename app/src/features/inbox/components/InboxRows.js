import { referenceOf } from "@oranota/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size } from "../../../assets/theme";
import Records from "../../../components/Records";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import useIsWide from "../../../hooks/useIsWide";
import FileMarks from "./FileMarks";
import ReviewBadge from "./ReviewBadge";

const InboxRows = ({ reports, openId, onOpen }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const isRoomy = useIsWide(size.roomy);

  const hours = (report) => <Text kind="strong">{formats.duration(report.totalMinutes)}</Text>;
  const project = (report, ...facts) => (
    <View style={styles.project}>
      <Text kind="strong">{report.projectName}</Text>
      {facts.length > 0 && <Text>{facts.join(" · ")}</Text>}
      <Text kind="detail">{`${t(`common.type.${report.type}`)} · ${referenceOf(report)}`}</Text>
    </View>
  );
  const summary = (report) => project(report, formats.day(report.date), report.workerName);
  const files = (report) => (
    <Row>
      <FileMarks report={report} />
    </Row>
  );
  const status = (report) => (
    <Row>
      <ReviewBadge status={report.status} />
    </Row>
  );
  const whole = (report) => (
    <>
      {summary(report)}
      <Row>
        {hours(report)}
        <ReviewBadge status={report.status} />
        <FileMarks report={report} />
      </Row>
    </>
  );

  const allColumns = [
    {
      title: t("common.field.date"),
      width: 140,
      render: ({ date }) => <Text>{formats.day(date)}</Text>,
    },
    {
      title: t("common.field.worker"),
      flex: 2,
      render: ({ workerName }) => <Text>{workerName}</Text>,
    },
    {
      title: t("common.field.project"),
      flex: 6,
      render: (report) => (
        <Row isSpread>
          {project(report)}
          {files(report)}
        </Row>
      ),
    },
    { title: t("common.field.workingTime"), width: 132, isNumber: true, render: hours },
    { title: t("common.field.status"), width: 120, render: status },
  ];
  const twoColumns = [
    {
      title: t("inbox.report"),
      render: (report) => (
        <>
          {summary(report)}
          {files(report)}
        </>
      ),
    },
    {
      title: t("common.field.workingTime"),
      width: 132,
      isNumber: true,
      render: (report) => (
        <>
          {hours(report)}
          {status(report)}
        </>
      ),
    },
  ];
  const oneColumn = [{ title: t("inbox.report"), render: whole }];
  const [alone, besideReport] = isRoomy ? [allColumns, twoColumns] : [twoColumns, oneColumn];

  return (
    <Records
      label={t("common.tabs.Reports")}
      columns={openId ? besideReport : alone}
      rows={reports}
      openId={openId}
      onOpen={({ id }) => onOpen(id)}
      renderCard={whole}
    />
  );
};

export default memo(InboxRows);

const styles = StyleSheet.create({ project: { flexShrink: 1 } });
