export default function pickedContent({ file }) {
  return { sizeBytes: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}
