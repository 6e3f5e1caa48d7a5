import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import queryKeys from "../../../hooks/queryKeys";
import useRuntime from "../../../hooks/useRuntime";
import findPosition from "../lib/findPosition";

const usePosition = () => {
  const { services } = useRuntime();
  const { data, isFetching, refetch } = useQuery({
    queryKey: queryKeys.position,
    queryFn: () => findPosition(services),
    gcTime: 0,
  });

  // Back from the settings, it may be allowed now. Asking would itself leave and reopen Android's app.
  useEffect(() => {
    if (!data || data.position) return;
    return services.lifecycle.subscribe(async (phase) => {
      if (phase === "active" && (await services.location.isAllowed())) refetch();
    });
  }, [data, services, refetch]);

  return { ...data, isSearching: isFetching, search: () => refetch() };
};

export default usePosition;
