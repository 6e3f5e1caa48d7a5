import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import errorText from "../../../components/errorText";
import useConfirm from "../../../hooks/useConfirm";
import useRuntime from "../../../hooks/useRuntime";
import useWorkspace from "../../../hooks/useWorkspace";
import addPhotos from "../lib/addPhotos";
import { endPicking } from "../lib/picking";

/** `add(sources)` goes on, and tells of what it had to leave out, even after its sheet has closed. */
const useAddPhotos = (reportId) => {
  const { t } = useTranslation();
  const { reports, meta } = useWorkspace();
  const { camera } = useRuntime().services;
  const confirm = useConfirm();
  const mutationKey = ["addPhotos", reportId];
  const reasonOf = ({ name, error }) =>
    error.code === "WRONG_FILE_TYPE" ? t("photos.notAnImage", { name }) : errorText(error);

  const { mutate } = useMutation({
    mutationKey,
    // Sign runs in the same scope, and so waits for the photos.
    scope: { id: reportId },
    mutationFn: (sources) => addPhotos({ reports, camera }, reportId, sources),
    onSettled: () => endPicking({ meta }),
    onSuccess(leftOut) {
      if (leftOut.length === 0) return;
      confirm({
        title: t("photos.leftOut", { count: leftOut.length }),
        message: [...new Set(leftOut.map(reasonOf))].join("\n"),
        cancelLabel: null,
      });
    },
  });
  return { add: mutate, isAdding: useIsMutating({ mutationKey }) > 0 };
};

export default useAddPhotos;
