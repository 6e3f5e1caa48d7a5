/** Like Rapport-d-heures_270304-7F3A2C.pdf: in ASCII, which every mail program and disk takes. */
export function fileName(parts, extension) {
  const plain = (part) => part.normalize("NFD").replace(/\p{M}/gu, "").replace(/\W+/g, "-");
  return `${parts.filter(Boolean).map(plain).join("_")}.${extension}`;
}
