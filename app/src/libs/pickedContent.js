import { File } from "expo-file-system";

// The size is the copy's own, as some of Android's providers name none.
export default function pickedContent({ uri }) {
  const file = new File(uri);
  return { sizeBytes: file.size, read: () => file.bytes() };
}
