import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

/** Takes one of the ways out for an item of the outbox. */
const useWayOut = () => {
  const { outbox, refusals, mails } = useWorkspace();
  const ways = {
    retry: ({ item }) => outbox.retry(item),
    reopen: ({ reportId }) => refusals.reopen(reportId),
    giveUp: ({ reportId, id }) => outbox.giveUpFile(reportId, id),
    discard: ({ reportId, id }) => mails.discard(reportId, id),
    takeServers: ({ reportId }) => refusals.takeServers(reportId),
    keepOwn: ({ reportId }) => refusals.keepOwn(reportId),
  };
  return useMutation({ mutationFn: ({ way, ...item }) => ways[way](item) });
};

export default useWayOut;
