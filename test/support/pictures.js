// Pictures that show what happened to them: upright, red is at the top left and blue at the top right.
import assert from "node:assert/strict";
import sharp from "sharp";

const UPRIGHT = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="120" height="80">
  <path d="M0 0h60v40H0z" fill="red"/><path d="M60 0h60v40H60z" fill="blue"/></svg>`);

// The turn that undoes each EXIF orientation is that of another: only 6 and 8 are not their own.
const INVERSE = { 6: 8, 8: 6 };

/** Its lower half is transparent. */
export const transparentPng = () => sharp(UPRIGHT).png().toBuffer();

/** A camera's JPEG with a location, whose pixels lie so that its `orientation` tag sets them upright. */
export async function turnedJpeg(orientation) {
  const tagged = sharp(UPRIGHT)
    .flatten({ background: "white" })
    .withMetadata({ orientation: INVERSE[orientation] ?? orientation });
  const turned = await sharp(await tagged.jpeg().toBuffer())
    .autoOrient()
    .toBuffer();
  return sharp(turned)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 19/1 0/1" } })
    .withMetadata({ orientation })
    .toBuffer();
}

/** Checks that one of these pictures became an upright JPEG on white, at its own size, without tags. */
export async function assertUpright(bytes, message) {
  const { format, width, height, exif } = await sharp(bytes).metadata();
  const corners = await sharp(bytes)
    .resize(2, 2, { fit: "fill", kernel: "nearest" })
    .raw()
    .toBuffer();
  assert.deepEqual(
    { format, width, height, exif, corners: [...corners].map((value) => +(value > 127)).join("") },
    {
      format: "jpeg",
      width: 120,
      height: 80,
      exif: undefined,
      corners: "100" + "001" + "111" + "111",
    },
    message,
  );
}
