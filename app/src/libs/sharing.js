import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const safeName = (name) =>
  name
    .replace(/[^\p{L}\p{N} ._()-]+/gu, "_")
    .replace(/^\.+/, "_")
    .slice(-100);

export default {
  /** Hands a file to the user: to the share sheet on a phone, as a download in a browser. */
  async share({ bytes, name, mimeType }) {
    const folder = new Directory(Paths.cache, "shared");
    if (folder.exists) folder.delete();
    folder.create({ intermediates: true });
    const file = new File(folder, safeName(name));
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
