import { referenceOf } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Loaded from "../../../components/Loaded";
import NothingHere from "../../../components/NothingHere";
import { columnStyle } from "../../../components/Screen";
import useFormats from "../../../hooks/useFormats";
import useOutbox from "../hooks/useOutbox";
import WaitingItem from "./WaitingItem";

const ownerOf = ({ reportId, id }) => reportId ?? id;
const hasFailed = (items) => items.some(({ isFailed }) => isFailed);

/** The items of each report or project together, those that need the user first. */
function grouped(items) {
  const groups = new Map();
  for (const item of items) groups.set(ownerOf(item), [...(groups.get(ownerOf(item)) ?? []), item]);
  return [...groups.values()].sort((a, b) => hasFailed(b) - hasFailed(a));
}

const Group = ({ items, onOpenReport, onResolve }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [{ reportId, projectName, date }] = items;
  return (
    <Card title={projectName ?? t("common.noProject")}>
      {date ? (
        <ListRow
          title={formats.day(date)}
          detail={referenceOf({ id: reportId, date })}
          onPress={() => onOpenReport(reportId)}
        />
      ) : null}
      {items.map((item) => (
        <WaitingItem key={item.item} item={item} onResolve={onResolve} />
      ))}
    </Card>
  );
};

const WaitingList = (handlers) => {
  const { t } = useTranslation();
  const outbox = useOutbox();
  return (
    <FlatList
      data={grouped(outbox.data ?? [])}
      keyExtractor={([first]) => ownerOf(first)}
      renderItem={({ item: items }) => <Group items={items} {...handlers} />}
      ListEmptyComponent={
        <Loaded query={outbox}>
          {() => <NothingHere icon="cloud-done-outline" text={t("transfer.nothingWaits")} />}
        </Loaded>
      }
      initialNumToRender={4}
      contentContainerStyle={columnStyle}
    />
  );
};

export default WaitingList;
