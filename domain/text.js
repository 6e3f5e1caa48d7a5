// With the u flag a whole pair is one character outside this range, so only halves match.
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const UNACCENTED = { ł: "l", ß: "ss", ø: "o", đ: "d", æ: "ae", œ: "oe", ı: "i", "’": "'" };

/** Drops what PostgreSQL cannot store: NUL, and half an emoji. */
export const cleanText = (text) => text.replaceAll("\0", "").replace(LONE_SURROGATE, "");

export const foldForSearch = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[łßøđæœı’]/g, (letter) => UNACCENTED[letter]);

/** Whether every word of the search occurs in one of the texts, whatever its case and accents. */
export function matchesSearch(search, texts) {
  const haystack = foldForSearch(texts.join(" "));
  return foldForSearch(search)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}

// Mail programs copy an address as Meier, Anna <anna@example.org>, with or without quotes. A surname
// has no dot, so a mistyped address before the comma is still reported.
const NAMED_ADDRESS = /(?:"[^"]*"\s*|(?:^|[\s,;])(?:[^<>@,;\n".]+,)?[^<>@,;\n"]*)<([^<>]*)>/g;
const INVISIBLE = /\p{Cf}/gu;

/** Splits typed or pasted addresses at commas, semicolons, spaces and line ends. */
export const splitAddresses = (text) =>
  text
    .replace(INVISIBLE, "")
    .replace(NAMED_ADDRESS, " $1 ")
    .split(/[\s,;]+/)
    .map((address) => address.replace(/^mailto:/i, ""))
    .filter(Boolean);
