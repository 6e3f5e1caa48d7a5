import { File, Paths } from "expo-file-system";
import { manipulator } from "../../../test/phone/doubles/expo-image-manipulator";
import jpegOf from "./phoneJpeg";

const { sharp, pictures } = globalThis.host;

async function convert(bytes, mimeType) {
  const file = new File(Paths.cache, "picked");
  file.write(bytes);
  return Buffer.from(await jpegOf({ uri: file.uri, mimeType }));
}

afterEach(() => {
  expect(manipulator.unreleased.size).toBe(0);
  expect(Paths.cache.list()).toEqual([]);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])("orientation %i comes out upright", async (orientation) => {
  await pictures.assertUpright(await convert(await pictures.turnedJpeg(orientation), "image/jpeg"));
});

test("transparency comes out white", async () => {
  await pictures.assertUpright(await convert(await pictures.transparentPng(), "image/png"));
});

test.each([
  [3000, 300, 2000, 200],
  [300, 3000, 200, 2000],
  [1, 1, 1, 1],
])("a clear PNG of %i by %i becomes a white %i by %i", async (width, height, ...expected) => {
  const clear = sharp({ create: { width, height, channels: 4, background: "#0000" } });
  const jpeg = await convert(await clear.png().toBuffer(), "image/png");
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height, data[0]]).toEqual([...expected, 255]);
});

test("a file that is no image is refused", async () => {
  await expect(convert("Order a valve", "image/jpeg")).rejects.toThrow("WRONG_FILE_TYPE");
});
