import { useQuery } from "@tanstack/react-query";

/** A browser fetches the charts only when they are needed, which can fail like any request. */
const useChartLibrary = () =>
  useQuery({
    queryKey: ["chartLibrary"],
    queryFn: () => import("react-native-gifted-charts"),
    structuralSharing: false,
  });

export default useChartLibrary;
