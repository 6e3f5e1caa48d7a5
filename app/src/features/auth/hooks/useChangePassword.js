import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

const useChangePassword = () => {
  const { api } = useWorkspace();
  return useMutation({
    mutationFn: (data) => api.call({ method: "POST", url: "/me/password", data }),
    meta: { showsOwnError: true },
  });
};

export default useChangePassword;
