import { useMutation } from "@tanstack/react-query";
import useWorkspace from "../../../hooks/useWorkspace";
import pngOf from "../lib/pngOf";

/** Takes the report as it was `shown`, the `signerName` and the pad's `svg`. */
const useSignReport = (onSigned) => {
  const { reports } = useWorkspace();
  return useMutation({
    mutationFn: async ({ shown, signerName, svg }) =>
      reports.sign(shown.id, { shown, signerName, image: await pngOf(svg) }),
    onSuccess: (_attachment, { shown }) => onSigned(shown),
  });
};

export default useSignReport;
