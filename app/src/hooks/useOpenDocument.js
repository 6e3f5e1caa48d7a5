import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { showError } from "../components/toast";
import useRuntime from "./useRuntime";
import useWorkspace from "./useWorkspace";

/** `open()` fetches the document unless it is on the device. Meanwhile `share` runs from 0 to 1. */
const useOpenDocument = (document) => {
  const { sharing } = useRuntime().services;
  const { media, files } = useWorkspace();
  const [share, setShare] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn: () => media.document(document, setShare),
    onSettled: () => setShare(0),
  });

  const { fileName: name, mimeType } = document;
  const handOver = async (path) => sharing.share({ bytes: await files.read(path), name, mimeType });
  // Passed here, it is skipped if the user has closed the screen during a long download.
  const open = () => mutate(undefined, { onSuccess: (path) => handOver(path).catch(showError) });
  return { open, isPending, share };
};

export default useOpenDocument;
