// Real pixels, with the library's traps: resizing enlarges and distorts, transparency turns black in a
// JPEG, and nothing is freed unless it is released.
import { File, Paths } from "./expo-file-system";

const { sharp } = globalThis.host;
let fileCount = 0;

export const manipulator = { unreleased: new Set() };

beforeEach(() => manipulator.unreleased.clear());

function shared(members) {
  const object = { ...members, release: () => void manipulator.unreleased.delete(object) };
  manipulator.unreleased.add(object);
  return object;
}

function imageOf({ data, info: { width, height, channels } }) {
  const image = shared({
    width,
    height,
    pixels() {
      if (!manipulator.unreleased.has(image)) throw new Error("The image was released");
      return sharp(data, { raw: { width, height, channels } });
    },
    async saveAsync({ format, compress = 1 }) {
      const options = format === "jpeg" ? { quality: Math.round(compress * 100) } : {};
      const file = new File(Paths.cache, `manipulated-${++fileCount}.${format}`);
      file.write(await image.pixels().toFormat(format, options).toBuffer());
      return { uri: file.uri, width, height };
    },
  });
  return image;
}

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

export const ImageManipulator = {
  manipulate(source) {
    const steps = source.pixels?.() ?? sharp(new File(source).path).autoOrient();
    const context = shared({
      resize({ width, height }) {
        steps.resize(width, height, { fit: width && height ? "fill" : "inside" });
        return context;
      },
      renderAsync: async () => imageOf(await steps.raw().toBuffer({ resolveWithObject: true })),
    });
    return context;
  },
};
