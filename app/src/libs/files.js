import { Directory, File, FileMode, Paths } from "expo-file-system";

export const folderOf = (workspace) => new Directory(Paths.document, "workspaces", workspace);

export function writeInFull(file, bytes) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(bytes);
  // When the disk fills up midway, Android writes what fits and reports nothing.
  if (file.size !== bytes.length) throw new Error("The file was not written in full.");
}

export default function files(workspace) {
  const folder = folderOf(workspace);
  const fileAt = (path) => new File(folder, path);

  return {
    write: async (path, bytes) => writeInFull(fileAt(path), bytes),

    async read(path, offset = 0, length) {
      const file = fileAt(path);
      if (!file.exists) return null;
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length ?? file.size - offset);
      } finally {
        handle.close();
      }
    },

    exists: async (path) => fileAt(path).exists,

    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),

    async remove(path) {
      const file = fileAt(path);
      if (file.exists) file.delete();
    },

    async removeAll() {
      if (folder.exists) folder.delete();
    },

    link: async (path) => ({ uri: fileAt(path).uri, release() {} }),
  };
}
