import { extensionOf } from "@oranota/client";
import { referenceOf } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import useRuntime from "../../../hooks/useRuntime";
import useWorkspace from "../../../hooks/useWorkspace";

const useDownloadNote = (report) => {
  const { sharing } = useRuntime().services;
  const { media, files } = useWorkspace();
  return useMutation({
    mutationFn: async ({ note, title }) =>
      sharing.share({
        bytes: await files.read(await media.attachment(note)),
        name: `${referenceOf(report)} ${title}${extensionOf(note.mimeType)}`,
        mimeType: note.mimeType,
      }),
  });
};

export default useDownloadNote;
