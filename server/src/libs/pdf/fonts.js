import { readFileSync } from "node:fs";
import { create } from "fontkit";

const notoSans = (weight) =>
  readFileSync(
    new URL(import.meta.resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`)),
  );

export const FONTS = { regular: notoSans("400Regular"), bold: notoSans("700Bold") };

/** Stands for a character that the font lacks. */
export const UNPRINTABLE = "\ufffd";

const covered = new Set(create(FONTS.regular).characterSet);
const isCovered = (text) => [...text].every((letter) => covered.has(letter.codePointAt(0)));

// Signs of the trade that the font lacks.
const SPELLED = { "⌀": "Ø", "→": "->", "←": "<-", "≤": "<=", "≥": ">=", "≈": "~" };

// An emoji with all that is joined to it, or any one character beyond the Latin alphabets.
const RARE =
  /\p{ExtPict}(?:\p{EMod}|\ufe0f|\u200d\p{ExtPict})*|[^\n -~\u00a0-\u00ac\u00ae-\u017f]/gu;
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

function spell(rare) {
  const sign = rare.replace(INVISIBLE, "");
  return [sign, SPELLED[sign] ?? sign.normalize("NFKC")].find(isCovered) ?? UNPRINTABLE;
}

/** The text in characters that the font has, and line feeds. */
export const printable = (text) =>
  text
    .normalize()
    .replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, "\n")
    .replaceAll("\t", " ")
    .replace(RARE, spell);
