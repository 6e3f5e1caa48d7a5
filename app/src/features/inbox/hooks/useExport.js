import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import useRuntime from "../../../hooks/useRuntime";
import useWorkspace from "../../../hooks/useWorkspace";
import { fetchExport } from "../api/inboxApi";

/** The file's name tells all that narrows it: the dates, the `names` of worker and project, the status. */
const useExport = (filter, names) => {
  const { t, i18n } = useTranslation();
  const { api } = useWorkspace();
  const { sharing } = useRuntime().services;
  const { from, to, status } = filter;
  const scope = [
    (from || to) && [from, to].join("_"),
    ...names.map((name) => name.slice(0, 30).trim()),
    status !== "all" && `(${t(`inbox.status.${status}`)})`,
  ].filter(Boolean);

  return useMutation({
    mutationFn: async (kind) =>
      sharing.share({
        ...(await fetchExport(api, kind, filter, i18n.language)),
        name: `${[t(`inbox.export.${kind.name}.title`), ...scope].join(" ")}.${kind.extension}`,
      }),
    meta: { showsOwnError: true },
  });
};

export default useExport;
