import { Refusal } from "@oranota/domain";

/** Gives the path of a file in the workspace's folder, after fetching it if it is not there. */
export function createMedia({ store, api, crypto }) {
  const { downloads, files } = store;
  const underWay = new Map();

  async function locate(source, isRight, onProgress) {
    const path = await downloads.pathOf(source);
    if (path && (await files.exists(path))) return path;
    if (!api) throw new Refusal("FILE_GONE");
    const fetched = await api.download(source.url, { onProgress });
    if (!(await isRight(fetched.bytes))) throw new Refusal("NOT_REACHABLE");
    return downloads.keep(source, fetched);
  }

  /** All who ask for a file at the same time share one download, and hear its progress from 0 to 1. */
  function obtain(source, sizeBytes, isRight, onProgress) {
    if (!underWay.has(source.url)) {
      const listeners = [];
      const tell = ({ loaded }) =>
        listeners.forEach((listener) => listener?.(Math.min(1, loaded / sizeBytes)));
      const path = locate(source, isRight, tell).finally(() => underWay.delete(source.url));
      underWay.set(source.url, { listeners, path });
    }
    const { listeners, path } = underWay.get(source.url);
    listeners.push(onProgress);
    return path;
  }

  function attachment({ reportId, id, sizeBytes, sha256 }, onProgress) {
    const source = { url: `/reports/${reportId}/attachments/${id}/file`, reportId, id };
    const isRight = async (bytes) => (await crypto.sha256(bytes)) === sha256;
    return obtain(source, sizeBytes, isRight, onProgress).catch((error) => {
      throw error.code === "NOT_FOUND" ? new Refusal("FILE_NOT_ARRIVED") : error;
    });
  }

  return {
    /** For an attachment of the store's report or of the server's. */
    attachment,

    document: ({ fileUrl, projectId, sizeBytes }, onProgress) =>
      obtain(
        { url: fileUrl, projectId },
        sizeBytes,
        (bytes) => bytes.length === sizeBytes,
        onProgress,
      ),

    /** Brings attachments onto the device, but for those that the server does not have. */
    async fetchWhatExists(attachments) {
      for (const each of attachments.filter(({ uploadState }) => uploadState === "uploaded")) {
        await attachment(each).catch((error) => {
          if (error.code !== "FILE_NOT_ARRIVED") throw error;
        });
      }
    },
  };
}
