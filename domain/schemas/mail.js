import { z } from "zod";
import { LIMITS } from "../limits.js";
import { splitAddresses } from "../text.js";
import { emailField, orElse, textField } from "./fields.js";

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
