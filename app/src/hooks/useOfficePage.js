import { answerWith } from "@oranota/client";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import queryKeys from "./queryKeys";
import useWorkspace from "./useWorkspace";

const REFRESH_MS = 15_000;

/**
 * The server's answer to a request of the office, which `expects` a field in it, kept fresh while its
 * screen shows. Without the server, `data` is the last answer, and `staleSince` is when it came.
 */
const useOfficePage = ({ expects, ...request }, options) => {
  const { api, officePages } = useWorkspace();
  const isFocused = useIsFocused();
  const isOnline = useSelector((state) => state.connection.connection === "online");
  const key = JSON.stringify(request);

  const { data, error, isPending, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    queryKey: queryKeys.office("server", request),
    async queryFn() {
      const answer = await api.call(request, answerWith(expects));
      // A busy or full disk is no reason to keep the answer from the screen.
      Promise.allSettled([officePages.put(key, answer)]);
      return answer;
    },
    enabled: isFocused,
    staleTime: 0,
    refetchInterval: REFRESH_MS,
    ...options,
  });
  useEffect(() => {
    if (isOnline && isFocused) refetch({ cancelRefetch: false });
  }, [isOnline, isFocused, refetch]);

  const isCutOff = !isOnline || errorUpdatedAt > dataUpdatedAt;
  const { data: stored } = useQuery({
    queryKey: queryKeys.office("stored", request),
    queryFn: () => officePages.get(key),
    enabled: isCutOff && !dataUpdatedAt,
    gcTime: 0,
  });

  const shown =
    stored && !dataUpdatedAt
      ? { data: stored.answer, staleSince: stored.fetchedAt }
      : { data, staleSince: isCutOff && dataUpdatedAt };
  return { ...shown, error, isPending, refetch };
};

export default useOfficePage;
