import { useMutation } from "@tanstack/react-query";
import useRuntime from "../../../hooks/useRuntime";
import useWorkspace from "../../../hooks/useWorkspace";
import { pickPhotos } from "../lib/picking";

/** Takes `{ from, limit }`, and hands what was picked to `onPicked`. */
const usePickPhotos = (reportId, onPicked) => {
  const { meta } = useWorkspace();
  const { camera } = useRuntime().services;
  return useMutation({
    mutationFn: ({ from, limit }) => pickPhotos({ meta, camera }, reportId, from, limit),
    meta: { showsOwnError: true },
    onSuccess: (sources) => onPicked(sources),
  });
};

export default usePickPhotos;
