import { useState } from "react";
import useOfficeChange from "../../../hooks/useOfficeChange";
import { uploadDocument } from "../api/projectsApi";

/** The mutation, and the `share` of the file that has left. */
const useUploadDocument = (document) => {
  const [share, setShare] = useState(0);
  const uploading = useOfficeChange(
    (api, { title }) =>
      uploadDocument(api, { ...document, title }, ({ loaded, total }) => setShare(loaded / total)),
    { onMutate: () => setShare(0), meta: { showsOwnError: true } },
  );
  return { uploading, share };
};

export default useUploadDocument;
