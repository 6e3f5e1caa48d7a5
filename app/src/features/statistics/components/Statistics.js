import { useTranslation } from "react-i18next";
import NothingHere from "../../../components/NothingHere";
import { weeksToChart } from "../lib/charts";
import Figures from "./Figures";
import HoursChart from "./HoursChart";
import TotalsTable from "./TotalsTable";

const MOST_BARS = 10;

const Statistics = ({ period, statistics }) => {
  const { t } = useTranslation();
  if (statistics.byWeek.length === 0)
    return <NothingHere icon="bar-chart-outline" text={t("statistics.empty")} />;

  const { weeks, isCut } = weeksToChart(period, statistics.byWeek);
  const highest = (sums) => ({
    bars: sums.slice(0, MOST_BARS),
    note:
      sums.length > MOST_BARS && t("statistics.highest", { shown: MOST_BARS, all: sums.length }),
  });
  return (
    <>
      <Figures statistics={statistics} />
      <HoursChart title={t("statistics.perProject")} {...highest(statistics.byProject)} />
      <HoursChart title={t("statistics.perWorker")} {...highest(statistics.byWorker)} />
      <HoursChart
        title={t("statistics.perWeek")}
        note={isCut && t("statistics.latest", { shown: weeks.length })}
        bars={weeks.map(({ week, minutes }) => ({ name: Number(week.slice(-2)), minutes }))}
        areNumbered
      />
      <TotalsTable statistics={statistics} />
    </>
  );
};

export default Statistics;
