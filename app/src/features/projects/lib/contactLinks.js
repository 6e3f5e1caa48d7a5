const FIRST_NUMBER = /\+? ?\d[\d\s()./\u2010-\u2015-]*/;

/** Dials the first number in the text, without the (0) of "+49 (0)561". Null if there is none. */
export function callLink(phone) {
  const [number] = FIRST_NUMBER.exec(phone.normalize("NFKC")) ?? [];
  return number ? `tel:${number.replace("(0)", "").replace(/[^\d+]/g, "")}` : null;
}

export const mailLink = (email) =>
  email ? `mailto:${email.split("@").map(encodeURIComponent).join("@")}` : null;
