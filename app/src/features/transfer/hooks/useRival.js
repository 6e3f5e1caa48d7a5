import { useQuery } from "@tanstack/react-query";
import queryKeys from "../../../hooks/queryKeys";
import useWorkspace from "../../../hooks/useWorkspace";

/** Both sides of a report's conflict, as `{ own, rival }`, or null once there is none. */
const useRival = (id) => {
  const { refusals, reports } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.rival(id),
    async queryFn() {
      const [own, rival] = await Promise.all([reports.get(id), refusals.rivalOf(id)]);
      return own && rival && { own, rival };
    },
  });
};

export default useRival;
