// The only module that touches MEDIA_DIR. A key is made of ids, never of a user's text.
import { randomUUID } from "node:crypto";
import { constants } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";

const unlessMissing = (value) => (error) => {
  if (error.code === "ENOENT") return value;
  throw error;
};

const sizeOf = (file) => fs.stat(file).then(({ size }) => size, unlessMissing(null));

async function withHandle(file, flags, work) {
  const handle = await fs.open(file, flags, 0o600);
  try {
    return await work(handle);
  } finally {
    await handle.close();
  }
}

const flushFolder = (folder) => withHandle(folder, "r", (handle) => handle.sync());

export function createMediaStore(mediaDir) {
  const root = path.resolve(mediaDir, "files");
  const partials = path.resolve(mediaDir, "partial");
  const nameOf = (key) => path.join(key.slice(0, 2), key);
  const fileOf = (key) => path.join(root, nameOf(key));
  const partialOf = (key) => path.join(partials, key);

  /** Gives `work` a path to write to, and removes whatever is left there afterwards. */
  async function withScratchFile(work) {
    await fs.mkdir(partials, { recursive: true });
    const scratch = partialOf(randomUUID());
    try {
      await work(scratch);
    } finally {
      await fs.rm(scratch, { force: true });
    }
  }

  return {
    /** Stores bytes or a stream as a finished file. Once this resolves, it survives a power cut. */
    save: (key, content) =>
      withScratchFile(async (scratch) => {
        await fs.writeFile(scratch, content, { mode: 0o600, flush: true });
        const folder = path.dirname(fileOf(key));
        if (await fs.mkdir(folder, { recursive: true })) await flushFolder(root);
        await fs.rename(scratch, fileOf(key));
        await flushFolder(folder);
      }),

    read: (key) => fs.readFile(fileOf(key)),

    /** A finished file's size, or null if the disk lacks it. */
    size: (key) => sizeOf(fileOf(key)),

    /** Where a finished file is, for @fastify/static. */
    locate: (key) => ({ root, name: nameOf(key) }),

    remove: (key) => fs.rm(fileOf(key), { force: true }),

    /** How many bytes of an unfinished file are here. The disk is the only record of that. */
    partialSize: async (key) => (await sizeOf(partialOf(key))) ?? 0,

    /**
     * Writes chunks into an unfinished file from `offset` on, each as it arrives. Requests for the
     * same file need no lock, as every byte has one position. False if it would leave a hole.
     */
    async writePartial(key, offset, chunks) {
      await fs.mkdir(partials, { recursive: true });
      return withHandle(partialOf(key), constants.O_WRONLY | constants.O_CREAT, async (handle) => {
        const { size: heldAtStart } = await handle.stat();
        if (offset > heldAtStart) return false;
        let start = offset;
        for await (const chunk of chunks) {
          // A stale request that another has overtaken leaves the other's bytes alone.
          const { size: held } = await handle.stat();
          let done = held > heldAtStart ? Math.max(0, held - start) : 0;
          while (done < chunk.length) {
            done += (await handle.write(chunk, done, chunk.length - done, start + done))
              .bytesWritten;
          }
          start += chunk.length;
        }
        return true;
      });
    },

    readPartial: (key) => fs.readFile(partialOf(key)).catch(unlessMissing(Buffer.alloc(0))),

    removePartial: (key) => fs.rm(partialOf(key), { force: true }),

    /** Removes the unfinished files that got their last byte before `time`. */
    async removePartialsBefore(time) {
      for (const key of await fs.readdir(partials).catch(unlessMissing([]))) {
        const { mtime } = await fs.stat(partialOf(key)).catch(unlessMissing({}));
        if (mtime < time) await fs.rm(partialOf(key), { force: true });
      }
    },

    /** Rejects unless the folder can be written to. */
    check: () => withScratchFile((scratch) => fs.writeFile(scratch, "check")),
  };
}
