import { LIMITS, Refusal } from "@oranota/domain";
import { useMutation } from "@tanstack/react-query";
import useRuntime from "../../../hooks/useRuntime";

/** Its `data` is the document to upload. That has its id from here on, so a retry adds no second one. */
const usePickDocument = (projectId) => {
  const { documentPicker, crypto } = useRuntime().services;
  return useMutation({
    async mutationFn() {
      const file = await documentPicker.pick();
      if (!file) return null;
      if (file.sizeBytes === 0) throw new Refusal("FILE_EMPTY");
      if (file.sizeBytes > LIMITS.documentBytes) throw new Refusal("DOCUMENT_TOO_LARGE");
      return { id: crypto.uuid(), projectId, file };
    },
    meta: { showsOwnError: true },
  });
};

export default usePickDocument;
