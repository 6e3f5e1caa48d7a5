// In a browser expo-image-picker drops a whole choice for one stray file, and expo-image-manipulator
// turns transparency black.
import { refuseAsNoImage, smallEnough, storedSize } from "./photoRules";

export default {
  pick(from) {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: "image/*", hidden: true });
    if (from === "camera") input.setAttribute("capture", "environment");
    else input.multiple = true;
    // Safari sends no events to an input outside the page.
    document.body.append(input);
    return new Promise((resolve) => {
      input.onchange = input.oncancel = () => resolve([...input.files]);
      input.click();
    }).finally(() => input.remove());
  },

  /** An upright JPEG within the limits. A canvas holds only pixels, so no tag gets through. */
  async jpegOf(file) {
    const picture = await createImageBitmap(file).catch(refuseAsNoImage);
    const { width, height } = storedSize(picture);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d");
    Object.assign(context, { fillStyle: "white", imageSmoothingQuality: "high" });
    context.fillRect(0, 0, width, height);
    context.drawImage(picture, 0, 0, width, height);
    picture.close();
    return smallEnough(async (quality) => {
      const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
      return new Uint8Array(await jpeg.arrayBuffer());
    });
  },
};
