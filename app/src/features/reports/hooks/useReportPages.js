import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import queryKeys from "../../../hooks/queryKeys";
import useWorkspace from "../../../hooks/useWorkspace";

const PAGE_SIZE = 40;

// A report that arrives between the reads of two pages pushes a row from one into the next.
const eachOnce = ({ pages }) => [...new Map(pages.flat().map((row) => [row.id, row])).values()];

const useReportPages = (filter) => {
  const { reports } = useWorkspace();
  return useInfiniteQuery({
    queryKey: queryKeys.reportList(filter),
    queryFn: ({ pageParam }) => reports.list({ ...filter, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: eachOnce,
    placeholderData: keepPreviousData,
    // Beneath an open report, the list would be read again with every keystroke.
    subscribed: useIsFocused(),
  });
};

export default useReportPages;
