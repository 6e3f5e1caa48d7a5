import { absenceOf, Refusal, TRANSFER } from "@oranota/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import queryKeys from "./queryKeys";
import useWorkspace from "./useWorkspace";

/** `{ uri, error }` for a picture of a report, which is fetched if it is not on the device. */
const useAttachmentUri = (attachment) => {
  const { media, files } = useWorkspace();
  const { mimeType } = attachment;
  const absence = absenceOf(attachment);
  const { data: path, error } = useQuery({
    queryKey: queryKeys.attachment(attachment),
    queryFn: () => media.attachment(attachment),
    enabled: !absence,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? TRANSFER.pullIntervalMs : false),
  });

  const [linked, setLinked] = useState({});
  useEffect(() => {
    if (!path) return;
    const link = files.link(path, mimeType).catch((error) => ({ error }));
    link.then((result) => setLinked({ ...result, path }));
    return () => void link.then(({ release }) => release?.());
  }, [files, path, mimeType]);

  if (absence) return { error: new Refusal(absence) };
  return path && linked.path === path ? linked : { error };
};

export default useAttachmentUri;
