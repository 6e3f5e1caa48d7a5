import { useTranslation } from "react-i18next";
import OfficePage from "../../components/OfficePage";
import PeriodChoice from "../../components/PeriodChoice";
import { namedPeriod, readPeriod } from "../../components/periods";
import Screen from "../../components/Screen";
import { Statistics, useStatistics } from "../../features/statistics";

const PERIODS = ["thisWeek", "lastWeek", "thisMonth", "lastMonth", "thisYear"];

const StatisticsScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const asked = readPeriod(route.params ?? {});
  const period = asked.from && asked.to ? asked : namedPeriod("thisMonth");
  const page = useStatistics(period);
  return (
    <Screen isFullWidth title={t("common.tabs.Statistics")}>
      <PeriodChoice names={PERIODS} value={period} onChange={navigation.setParams} />
      <OfficePage page={page}>
        {(statistics) => <Statistics period={period} statistics={statistics} />}
      </OfficePage>
    </Screen>
  );
};

export default StatisticsScreen;
