import { Refusal, TRANSFER } from "@oranota/domain";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import queryKeys from "./queryKeys";
import useWorkspace from "./useWorkspace";

/** `{ uri, error }` for a picture of a report, which is fetched if it is not on the device. */
const useAttachmentUri = (attachment) => {
  const { media, files } = useWorkspace();
  const { localPath, mimeType, uploadState } = attachment;
  const isThere = Boolean(localPath) || uploadState === "uploaded";
  const { data: path, error } = useQuery({
    queryKey: queryKeys.attachment(attachment),
    queryFn: () => media.attachment(attachment),
    enabled: isThere,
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

  if (!isThere)
    return { error: new Refusal(uploadState === "failed" ? "FILE_MISSING" : "FILE_NOT_ARRIVED") };
  return path && linked.path === path ? linked : { error };
};

export default useAttachmentUri;
