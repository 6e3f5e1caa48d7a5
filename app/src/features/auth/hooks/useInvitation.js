import { Refusal, serverField } from "@oranota/domain";
import { useQuery } from "@tanstack/react-query";
import queryKeys from "../../../hooks/queryKeys";
import useRuntime from "../../../hooks/useRuntime";
import useChoosesServer from "./useChoosesServer";

/** Whom an invitation or a password link is for, with the `server` that it belongs to. */
const useInvitation = (link) => {
  const { session, services } = useRuntime();
  const server = useChoosesServer()
    ? serverField.safeParse(link.server).data
    : services.server.address;
  return useQuery({
    queryKey: queryKeys.invitation(link),
    async queryFn() {
      if (!server) throw new Refusal("LINK_INVALID");
      return { ...(await session.readInvitation({ server, code: link.code })), server };
    },
    gcTime: 0,
  });
};

export default useInvitation;
