import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../../assets/theme";
import Chips from "../../../components/Chips";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import Note from "../../../components/Note";
import Sheet from "../../../components/Sheet";
import Spinner from "../../../components/Spinner";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";
import useExport from "../hooks/useExport";
import useFilterChoices from "../hooks/useFilterChoices";
import useInboxTotals from "../hooks/useInboxTotals";
import { statusOptions } from "../lib/filter";
import Totals from "./Totals";

const KINDS = [
  { name: "reports", path: "reports", extension: "csv", icon: "grid-outline" },
  { name: "times", path: "times", extension: "csv", icon: "time-outline" },
  { name: "timesheet", path: "times", extension: "pdf", icon: "print-outline" },
];

const ExportSheet = ({ filter, onClose }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [status, setStatus] = useState(filter.status);
  const names = Object.entries(useFilterChoices()).flatMap(
    ([name, options]) => options.find(({ value }) => value === filter[name])?.label ?? [],
  );
  const exporting = useExport({ ...filter, status }, names);
  const { data: held } = useInboxTotals({ ...filter, status });
  const period = filter.from || filter.to ? formats.period(filter) : t("inbox.period.anyTime");

  return (
    <Sheet title={t("inbox.export.title")} onClose={onClose}>
      <View>
        <Totals totals={held} />
        <Text kind="detail">{[period, ...names].join(" · ")}</Text>
      </View>
      <Chips
        label={t("common.field.status")}
        options={statusOptions(t)}
        value={status}
        onChange={setStatus}
      />
      <Note
        tone={status === "all" ? "neutral" : "waiting"}
        text={t(`inbox.export.holds.${status}`)}
      />
      <Note error={exporting.error} />
      {KINDS.map((kind) => (
        <ListRow
          key={kind.name}
          icon={kind.icon}
          title={`${t(`inbox.export.${kind.name}.title`)} (${kind.extension.toUpperCase()})`}
          detail={t(`inbox.export.${kind.name}.detail`)}
          disabled={exporting.isPending}
          after={
            exporting.isPending && exporting.variables === kind ? (
              <Spinner aria-label={t("common.loading")} />
            ) : (
              <Icon name="download-outline" color={colors.muted} />
            )
          }
          onPress={() => exporting.mutate(kind)}
        />
      ))}
    </Sheet>
  );
};

export default ExportSheet;
