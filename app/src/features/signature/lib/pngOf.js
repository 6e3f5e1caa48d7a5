import { Platform } from "react-native";
import { PAD } from "./strokes";

const PATIENCE_MS = 10_000;
const PNG_IN_BASE64 = "iVBORw0KGg";

// A phone draws at its screen's density, and its two systems disagree on what a size means.
const SIZE = Platform.select({ web: PAD });

/** The bytes of a PNG of what an Svg shows. On a phone it may answer with nothing, or never. */
export default async function pngOf(svg) {
  let timer;
  const base64 = await new Promise((resolve) => {
    timer = setTimeout(resolve, PATIENCE_MS);
    svg.toDataURL(resolve, SIZE);
  }).finally(() => clearTimeout(timer));
  if (!base64?.startsWith(PNG_IN_BASE64)) throw new Error("The pad gave no picture");
  // iOS breaks the text into lines.
  return Uint8Array.from(atob(base64.replace(/\s/g, "")), (byte) => byte.charCodeAt(0));
}
