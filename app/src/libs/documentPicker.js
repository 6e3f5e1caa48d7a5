import { getDocumentAsync } from "expo-document-picker";
import pickedContent from "./pickedContent";

export default {
  /** Gives `{ name, mimeType, sizeBytes, read() }`, or null. A file that is too large need not be read. */
  async pick() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ name, mimeType }] = assets;
    return { name, mimeType, ...pickedContent(assets[0]) };
  },
};
