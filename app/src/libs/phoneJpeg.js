import { LIMITS } from "@oranota/domain";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import UPNG from "upng-js";
import { refuseAsNoImage, smallEnough, storedSize } from "./photoRules";

const PROBE_EDGE = 128;
const ALWAYS_OPAQUE = /^image\/(jpeg|hei[cf])$/;

/** Blends RGBA pixels onto white, and says whether that changed any. */
function blendOnWhite(pixels) {
  let hasChanged = false;
  for (let alphaAt = 3; alphaAt < pixels.length; alphaAt += 4) {
    const cover = pixels[alphaAt] / 255;
    if (cover === 1) continue;
    for (let at = alphaAt - 3; at < alphaAt; at++) pixels[at] = 255 - (255 - pixels[at]) * cover;
    pixels[alphaAt] = 255;
    hasChanged = true;
  }
  return hasChanged;
}

/**
 * An upright JPEG within the limits. The manipulator turns a picture upright as it loads it, and saves
 * only its pixels, so no tag gets through.
 */
export default async function jpegOf({ uri, mimeType }) {
  // The picker's full-size copy would otherwise stay in the cache.
  const cleanUps = uri.startsWith(Paths.cache.uri) ? [() => new File(uri).delete()] : [];

  function held(native) {
    cleanUps.push(() => native.release());
    return native;
  }

  const load = async (source) =>
    held(await held(ImageManipulator.manipulate(source)).renderAsync());

  async function shrink(image, edge) {
    if (Math.max(image.width, image.height) <= edge) return image;
    const context = held(ImageManipulator.manipulate(image));
    return held(await context.resize(storedSize(image, edge)).renderAsync());
  }

  async function save(image, options) {
    const file = new File((await image.saveAsync(options)).uri);
    cleanUps.push(() => file.delete());
    return file;
  }

  // Android saves transparency as black, and the manipulator can paint no background on a phone.
  async function onWhite(image) {
    const file = await save(image, { format: SaveFormat.PNG });
    const png = UPNG.decode(await file.bytes());
    const [rgba] = UPNG.toRGBA8(png);
    if (!blendOnWhite(new Uint8ClampedArray(rgba))) return image;
    file.write(new Uint8Array(UPNG.encode([rgba], png.width, png.height, 0)));
    return load(file.uri);
  }

  // That is slow, and most PNGs are opaque screenshots, so a small copy is tried first.
  async function isTransparent(image) {
    if (ALWAYS_OPAQUE.test(mimeType)) return false;
    const probe = await shrink(image, PROBE_EDGE);
    return (await onWhite(probe)) !== probe;
  }

  try {
    const fitted = await shrink(await load(uri).catch(refuseAsNoImage), LIMITS.photoEdge);
    const opaque = (await isTransparent(fitted)) ? await onWhite(fitted) : fitted;
    return await smallEnough(async (compress) =>
      (await save(opaque, { format: SaveFormat.JPEG, compress })).bytes(),
    );
  } finally {
    await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
  }
}
