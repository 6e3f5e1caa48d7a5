// The rules of single inputs. A rule's message is an error code, so that a form can translate it.
import { z } from "zod";
import { LANGUAGES } from "../languages.js";
import { LIMITS } from "../limits.js";
import { cleanText, splitAddresses } from "../text.js";

export const idField = z.guid().toLowerCase();

export const textField = (max) => z.string().max(max, "TOO_LONG").overwrite(cleanText);

/** A name or a title: doubled spaces, tabs and line ends in it are one space. */
export const requiredLine = (max) =>
  textField(max)
    .overwrite((text) => text.trim().replace(/\s+/g, " "))
    .min(1, "REQUIRED");

/** Takes null, or no value at all, as `fallback`. */
export const orElse = (field, fallback) => field.nullish().transform((value) => value ?? fallback);

export const dateField = z.iso
  .date("DATE_INVALID")
  .refine((date) => date >= "2000-01-01" && date <= "2099-12-31", "DATE_INVALID");

export const instantField = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine((instant) => instant >= "1900" && instant < "9999");

/** Anything but one address stays as it was typed, for the message that refuses it. */
function bareAddress(text) {
  const addresses = splitAddresses(text);
  return addresses.length === 1 ? addresses[0].toLowerCase() : text;
}

export const emailField = z
  .string()
  .trim()
  .min(1, "REQUIRED")
  .max(LIMITS.email, { error: "TOO_LONG", abort: true })
  .overwrite(bareAddress)
  .regex(
    /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d\u00df-\u024f][a-z\d\u00df-\u024f-]*\.)+[a-z][a-z\d-]+$/,
    "EMAIL_INVALID",
  );

const password = z.string().max(LIMITS.passwordMax, "TOO_LONG").normalize();
export const passwordField = password.min(1, "REQUIRED");
export const newPasswordField = password.min(LIMITS.passwordMin, "PASSWORD_TOO_SHORT");

export const languageField = z.enum(LANGUAGES);

/**
 * Checks a form against the schema that the server will use. Answers { value }, or { problems } with
 * the first { code, ...details } of each field.
 */
export function checkForm(schema, input) {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (!error) return { value: data };
  const problems = {};
  for (const { path, message, maximum, input: typed } of error.issues) {
    const code = /^[A-Z_]+$/.test(message) ? message : "INVALID_INPUT";
    problems[path[0]] ??= { code, max: maximum, typed };
  }
  return { problems };
}
