import { z } from "zod";
import { LIMITS } from "../limits.js";
import { emailField, orElse, textField } from "./fields.js";

// Mail programs copy an address as Meier, Anna <anna@example.org>, with or without quotes. A surname
// has no dot, so a mistyped address before the comma is still reported.
const NAMED_ADDRESS = /(?:"[^"]*"\s*|(?:^|[\s,;])(?:[^<>@,;\n".]+,)?[^<>@,;\n"]*)<([^<>]*)>/g;

/** Splits typed or pasted addresses at commas, semicolons, spaces and line ends. */
export const splitAddresses = (text) =>
  text
    .replace(NAMED_ADDRESS, " $1 ")
    .split(/[\s,;]+/)
    .map((address) => address.replace(/^mailto:/i, ""))
    .filter(Boolean);

/** The body of POST /reports/:id/emails, less its id. */
export const mailSchema = z.object({
  recipients: z
    .array(emailField)
    .overwrite((addresses) => [...new Set(addresses)])
    .min(1, "REQUIRED")
    .max(LIMITS.recipients, "TOO_MANY_RECIPIENTS"),
  message: orElse(textField(LIMITS.mailMessage), ""),
});

/** The same, with the recipients as one typed text. */
export const typedMailSchema = mailSchema.extend({
  recipients: z.preprocess(splitAddresses, mailSchema.shape.recipients),
});
