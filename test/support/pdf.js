import { extractText, getDocumentProxy } from "unpdf";

/** The text of each page, with every run of spaces and line ends as one space. */
export async function pdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, " ").trim());
}

export const pdfText = async (bytes) => (await pdfPages(bytes)).join(" ");

/** The JPEG files that a PDF embeds. */
export const pdfImages = (bytes) =>
  Array.from(bytes.toString("latin1").matchAll(/stream\n(\xff\xd8.*?)\nendstream/gs), ([, jpeg]) =>
    Buffer.from(jpeg, "latin1"),
  );

/** For each page, where its pieces of text stand, in points from the lower left corner. */
export async function pdfTextBoxes(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const boxOf = ({ str: text, width, height, transform: [, , , , left, bottom] }) => ({
    text,
    left,
    bottom,
    right: left + width,
    top: bottom + height,
  });
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const { items } = await (await pdf.getPage(index + 1)).getTextContent();
      return items.filter(({ str }) => str.trim()).map(boxOf);
    }),
  );
}
