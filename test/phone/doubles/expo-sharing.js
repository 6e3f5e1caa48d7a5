import { later } from "../system";
import { File } from "./expo-file-system";

/** `shared` has the `uri`, `name`, `bytes` and `mimeType` of each file that the sheet was given. */
export const shareSheet = { shared: [], isOpen: false };

beforeEach(() => Object.assign(shareSheet, { shared: [], isOpen: false }));

export async function shareAsync(uri, { mimeType } = {}) {
  if (shareSheet.isOpen) throw new Error("Another share request is being processed now.");
  const file = new File(uri);
  shareSheet.isOpen = true;
  await later();
  shareSheet.isOpen = false;
  shareSheet.shared.push({ uri, name: file.name, bytes: file.bytesSync(), mimeType });
}
