import { unsign } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

const useUnsignReport = () => {
  const { reports } = useWorkspace();
  return useMutation({ mutationFn: (id) => reports.change(id, unsign) });
};

export default useUnsignReport;
