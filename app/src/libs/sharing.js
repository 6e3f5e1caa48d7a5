import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import crypto from "./crypto";
import { writeInFull } from "./files";

// A name has room for 255 bytes, and its end holds the extension.
const safeName = (name) =>
  name
    .slice(-80)
    .replace(/[^\p{L}\p{M}\p{N} ._()-]+/gu, "_")
    .replace(/^\.+/, "_");

let hasShared = false;

export default {
  /** Hands a file to the user: to the share sheet on a phone, as a download in a browser. */
  async share({ bytes, name, mimeType }) {
    // The chosen app may read its file long after the sheet has closed, so only earlier runs' files go.
    const root = new Directory(Paths.cache, "shared");
    if (!hasShared && root.exists) root.delete();
    hasShared = true;
    const file = new File(root, crypto.uuid(), safeName(name));
    writeInFull(file, bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
