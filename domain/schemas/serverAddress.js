// How a phone learns where its server is: typed, or from an invitation link.
import { z } from "zod";
import { requiredLine } from "./fields.js";

const LOCAL_HOST =
  /^(localhost|.+\.local|\[::1\]|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)$/;

function readUrl(typed) {
  try {
    const url = new URL(/^\w+:\//.test(typed) ? typed : `https://${typed}`);
    // An e-mail address would pass for a server with a user name, and "https//x" for one named https.
    const isServer = /^https?:$/.test(url.protocol) && !url.username && !/^https?$/.test(url.host);
    return isServer ? url : null;
  } catch {
    return null;
  }
}

/** One spelling for each server, since it names a workspace. Only a local one may go without https. */
function addressOf({ protocol, hostname, port }) {
  const host = hostname.toLowerCase().replace(/\.$/, "");
  return new URL(`${LOCAL_HOST.test(host) ? protocol : "https:"}//${host}:${port}`).origin;
}

const urlField = requiredLine(2000).transform(readUrl);

export const serverField = urlField.refine(Boolean, "SERVER_INVALID").transform(addressOf);

/** Reads `{ link }`, as pasted from an invitation or a password mail, into `{ server, code }`. */
export const pastedLinkSchema = z
  .object({
    link: z
      .string()
      // Mail programs break a long link across lines, and put it in angle brackets.
      .overwrite((text) => text.replace(/[\s<>]/g, ""))
      .pipe(urlField)
      .refine((url) => url?.searchParams.get("code"), "LINK_UNREADABLE"),
  })
  .transform(({ link }) => ({ server: addressOf(link), code: link.searchParams.get("code") }));
