import { Refusal, TRANSFER } from "@oranota/domain";
import { onStorage } from "../store/database.js";
import { fileAnswer } from "./answers.js";
import { multipartRequest } from "./multipart.js";

/** Moves files to the server, one request a step. */
export function createUploader({ store, api, clock, crypto }, pace) {
  // The length of each item's slice that broke off. Only the server knows how much of it arrived.
  const brokenOff = new Map();

  async function sendSlice({ item, reportId, id, path, sizeBytes, receivedBytes }) {
    // The last byte makes the server finish a file, also one that it has whole but failed to finish.
    const offset = Math.min(receivedBytes, sizeBytes - 1);
    const length = Math.min(pace.sliceBytes(), sizeBytes - offset);
    const bytes = await onStorage(() => store.files.read(path, offset, length));
    if (bytes?.length !== length) throw new Refusal("FILE_GONE");

    const body = multipartRequest(crypto.uuid(), { id, offset }, bytes);
    const startedAt = clock.now();
    brokenOff.set(item, length);
    const answer = await api.call(
      { method: "POST", url: `/reports/${reportId}/attachments`, ...body },
      fileAnswer(id),
    );
    pace.noteSlice(length, clock.now() - startedAt);
    return answer;
  }

  async function ask({ item, reportId, id, isGivenUp, receivedBytes }) {
    const url = `/reports/${reportId}/attachments/${id}`;
    if (isGivenUp)
      return api.call({ method: "POST", url: `${url}/give-up`, data: {} }, fileAnswer(id));
    const answer = await api.call({ url }, fileAnswer(id));
    pace.noteCut(brokenOff.get(item), answer.receivedBytes - receivedBytes);
    return answer;
  }

  const sendsBytes = ({ item, isGivenUp }) => !isGivenUp && !brokenOff.has(item);

  return {
    /** Whether the next step loads the link. A signature or a question mostly waits for its answer. */
    isBulky: (file) =>
      sendsBytes(file) && file.sizeBytes - file.receivedBytes > 2 * TRANSFER.minSliceBytes,

    /** Sends the file's next slice, or first asks where to go on. Says whether anything was gained. */
    async step(file) {
      const isSlice = sendsBytes(file);
      const answer = await (isSlice ? sendSlice(file) : ask(file));
      await store.exchange.takeFile(file.reportId, answer);
      brokenOff.delete(file.item);
      const isSettled =
        answer.uploadState === "uploaded" || (file.isGivenUp && answer.uploadState === "failed");
      const hasGained = isSettled || answer.receivedBytes > file.receivedBytes;
      // A write that is answered but changes nothing must not be repeated for ever.
      if (!hasGained && (isSlice || file.isGivenUp)) throw new Refusal("OFFSET_AHEAD");
      return hasGained;
    },
  };
}
