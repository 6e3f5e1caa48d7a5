import { Refusal } from "@oranota/domain";
import { browserStorage, writeDurably } from "./browserStorage";

export default function files(workspace) {
  // An array sorts after every string.
  const everyPath = IDBKeyRange.bound([workspace], [workspace, []]);
  const blobAt = async (path) => (await browserStorage()).get("files", [workspace, path]);

  return {
    write: (path, bytes) =>
      writeDurably("files", (store) => store.put(new Blob([bytes]), [workspace, path])),

    async read(path, offset = 0, length) {
      const blob = await blobAt(path);
      if (!blob) return null;
      return new Uint8Array(await blob.slice(offset, offset + (length ?? blob.size)).arrayBuffer());
    },

    exists: async (path) => Boolean(await blobAt(path)),

    async list() {
      const keys = await (await browserStorage()).getAllKeys("files", everyPath);
      return keys.map(([, path]) => path);
    },

    remove: (path) => writeDurably("files", (store) => store.delete([workspace, path])),

    removeAll: () => writeDurably("files", (store) => store.delete(everyPath)),

    async link(path, mimeType) {
      const blob = await blobAt(path);
      if (!blob) throw new Refusal("FILE_GONE");
      const uri = URL.createObjectURL(blob.slice(0, blob.size, mimeType));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
