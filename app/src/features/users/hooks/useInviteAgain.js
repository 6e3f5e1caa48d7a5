import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";
import { inviteAgain } from "../api/usersApi";

const useInviteAgain = (id) => {
  const { api } = useWorkspace();
  return useMutation({ mutationFn: (options) => inviteAgain(api, id, options) });
};

export default useInviteAgain;
