// Real files in a scratch folder, behind the library's refusals.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Platform } from "react-native";
import { later } from "../system";

let container;

export const disk = {
  /** Writes fail once they need more than this. */
  freeBytes: 0,

  /** As an update on iOS does: the files stay, and their addresses change. */
  moveContainer() {
    const next = path.join(globalThis.host.scratchFolder(), "container");
    fs.renameSync(container, next);
    container = next;
  },

  clearCache() {
    Paths.cache.list().forEach((entry) => entry.delete());
  },
};

function install() {
  disk.freeBytes = 2 ** 32;
  container = globalThis.host.scratchFolder();
  ["Documents", "Caches"].forEach((name) => fs.mkdirSync(path.join(container, name)));
}
install();
beforeEach(install);

export const FileMode = { ReadWrite: "rw", ReadOnly: "r" };

class Entry {
  constructor(root, ...names) {
    this.uri = pathToFileURL(path.join(fileURLToPath(root.uri ?? root), ...names)).href;
  }

  get path() {
    return fileURLToPath(this.uri);
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(this, "..");
  }

  get exists() {
    const found = fs.statSync(this.path, { throwIfNoEntry: false });
    return found?.isDirectory() === this instanceof Directory;
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  copySync(destination, { overwrite = false } = {}) {
    const target = destination instanceof File ? destination : new File(destination, this.name);
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    return target;
  }

  moveSync(...request) {
    const { uri } = this.copySync(...request);
    this.delete();
    this.uri = uri;
  }

  copy = (...request) => later().then(() => void this.copySync(...request));
  move = (...request) => later().then(() => this.moveSync(...request));
}

export class Directory extends Entry {
  constructor(...parts) {
    super(...parts, path.sep);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("The folder already exists");
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  write(content, { encoding = "utf8", append = false } = {}) {
    // A full disk leaves what fitted. Android makes one write call and does not look at its count.
    const fitting = content.slice(0, disk.freeBytes);
    fs.writeFileSync(this.path, fitting, { encoding, flag: append ? "a" : "w" });
    const isUnnoticed = Platform.OS === "android" && fitting.length > 0;
    if (fitting.length < content.length && !isUnnoticed) throw new Error("No space left on device");
  }

  bytesSync = () => new Uint8Array(fs.readFileSync(this.path));
  bytes = () => later().then(this.bytesSync);
  arrayBuffer = async () => (await this.bytes()).buffer;

  slice() {
    throw new Error("Creating blobs from 'ArrayBuffer' and 'ArrayBufferView' are not supported");
  }

  open(mode = FileMode.ReadWrite) {
    if (mode === FileMode.ReadWrite && !this.exists) this.write("");
    const bytes = this.bytesSync();
    return {
      offset: 0,
      readBytes(length) {
        if (length < 0) throw new Error("Negative length");
        return bytes.slice(this.offset, (this.offset += length));
      },
      close() {},
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(container).href, "Documents");
  },
  get cache() {
    return new Directory(pathToFileURL(container).href, "Caches");
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
