import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";
import { inviteAgain } from "../api/usersApi";

const useInviteAgain = (id) => {
  const { api } = useWorkspace();
  return useMutation({ mutationFn: ({ mail }) => inviteAgain(api, id, { mail }) });
};

export default useInviteAgain;
