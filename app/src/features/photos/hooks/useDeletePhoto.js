import { detach } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";

const useDeletePhoto = () => {
  const { reports } = useWorkspace();
  return useMutation({
    mutationFn: ({ reportId, id }) => reports.change(reportId, (report) => detach(report, id)),
  });
};

export default useDeletePhoto;
