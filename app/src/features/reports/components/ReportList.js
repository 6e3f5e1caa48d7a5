import { FlatList, StyleSheet, View } from "react-native";
import { space } from "../../../assets/theme";
import Loaded from "../../../components/Loaded";
import LoadingCards from "../../../components/LoadingCards";
import NothingHere from "../../../components/NothingHere";
import { columnStyle } from "../../../components/Screen";
import useIsFirstSync from "../../../hooks/useIsFirstSync";
import useReportPages from "../hooks/useReportPages";
import ReportCard from "./ReportCard";
import ReportLine, { TableHead } from "./ReportLine";

/** The user's reports, newest first and read a page at a time, as cards or as a table. */
const ReportList = ({
  projectId,
  status,
  header,
  emptyText,
  isTable = false,
  contentStyle,
  onOpen,
  renderSyncBadge,
}) => {
  const query = useReportPages({ projectId, status });
  const isFirstSync = useIsFirstSync();
  const Item = isTable ? ReportLine : ReportCard;
  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => <Item report={item} {...{ onOpen, renderSyncBadge }} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {isTable && query.data?.length > 0 && <TableHead />}
        </View>
      }
      ListEmptyComponent={
        <Loaded query={query}>
          {() =>
            isFirstSync ? (
              <LoadingCards />
            ) : (
              <NothingHere icon="document-text-outline" text={emptyText} />
            )
          }
        </Loaded>
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={2}
      windowSize={5}
      contentContainerStyle={[columnStyle, isTable && styles.table, contentStyle]}
    />
  );
};

export default ReportList;

const styles = StyleSheet.create({
  header: { gap: space.md },
  table: { maxWidth: "100%", gap: 0 },
});
