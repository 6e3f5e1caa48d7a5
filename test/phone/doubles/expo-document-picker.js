import { later } from "../system";
import { File, Paths } from "./expo-file-system";

/** `choice` is the `{ name, content }` that the user picks, or null if they cancel. */
export const fileChooser = { choice: null };

beforeEach(() => void (fileChooser.choice = null));

// The copy has another name, and neither size nor type is promised.
export async function getDocumentAsync() {
  await later();
  if (!fileChooser.choice) return { canceled: true, assets: null };
  const copy = new File(Paths.cache, "picked");
  copy.write(fileChooser.choice.content);
  return { canceled: false, assets: [{ uri: copy.uri, name: fileChooser.choice.name }] };
}
