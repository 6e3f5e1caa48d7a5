import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

const useChangeName = () => {
  const { api } = useWorkspace();
  return useMutation({
    async mutationFn(data) {
      await api.call({ method: "PATCH", url: "/me", data });
      // The device takes its user from the answer to a refresh.
      await api.renew();
    },
    meta: { showsOwnError: true },
  });
};

export default useChangeName;
