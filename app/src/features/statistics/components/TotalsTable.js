import { useState } from "react";
import { useTranslation } from "react-i18next";
import Chips from "../../../components/Chips";
import Row from "../../../components/Row";
import Table from "../../../components/Table";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";

const TotalsTable = ({ statistics }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [by, setBy] = useState("byWorker");
  const titles = {
    byWorker: t("common.field.worker"),
    byProject: t("common.field.project"),
    byWeek: t("statistics.week"),
  };

  const weekName = ([year, week]) => t("statistics.weekOfYear", { year, week: Number(week) });
  const rows = statistics[by].map(({ userId, projectId, week, name, ...sums }) => ({
    id: userId ?? projectId ?? week,
    name: name ?? weekName(week.split("-W")),
    ...sums,
  }));
  const { worktime, assembly } = statistics.countByType;
  const total = {
    id: "total",
    name: t("common.field.total"),
    count: worktime + assembly,
    minutes: statistics.totalMinutes,
  };

  const column = (title, textOf, width) => ({
    title,
    width,
    isNumber: Boolean(width),
    render: (row) => <Text kind={row === total ? "strong" : "body"}>{textOf(row)}</Text>,
  });
  const columns = [
    column(titles[by], ({ name }) => name),
    by !== "byWeek" && column(t("common.tabs.Reports"), ({ count }) => formats.number(count), 64),
    column(t("statistics.hours"), ({ minutes }) => formats.hours(minutes), 76),
  ].filter(Boolean);

  return (
    <>
      <Row isSpread>
        <Text kind="heading" role="heading" aria-level={2}>
          {t("statistics.totals")}
        </Text>
        <Chips
          label={t("statistics.totals")}
          options={Object.entries(titles).map(([value, label]) => ({ value, label }))}
          value={by}
          onChange={setBy}
        />
      </Row>
      <Table label={t("statistics.totals")} columns={columns} rows={[...rows, total]} />
    </>
  );
};

export default TotalsTable;
