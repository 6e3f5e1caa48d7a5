import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import NothingHere from "../../../components/NothingHere";
import Text from "../../../components/Text";
import { weeksToChart } from "../lib/charts";
import Figures from "./Figures";
import HoursChart from "./HoursChart";
import Ranking from "./Ranking";
import TotalsTable from "./TotalsTable";

const Statistics = ({ period, statistics }) => {
  const { t } = useTranslation();
  if (statistics.byWeek.length === 0)
    return <NothingHere icon="bar-chart-outline" text={t("statistics.empty")} />;

  const { weeks, isCut } = weeksToChart(period, statistics.byWeek);
  return (
    <>
      <Figures statistics={statistics} />
      <Ranking title={t("statistics.perProject")} sums={statistics.byProject} />
      <Ranking title={t("statistics.perWorker")} sums={statistics.byWorker} />
      <Card title={t("statistics.perWeek")}>
        <HoursChart
          label={t("statistics.perWeek")}
          bars={weeks.map(({ week, minutes }) => ({ number: Number(week.slice(-2)), minutes }))}
        />
        {isCut && <Text kind="detail">{t("statistics.latest", { shown: weeks.length })}</Text>}
      </Card>
      <TotalsTable statistics={statistics} />
    </>
  );
};

export default Statistics;
