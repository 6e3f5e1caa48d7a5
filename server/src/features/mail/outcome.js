import { domainToASCII } from "node:url";
import { cleanText, translator } from "@oranota/domain";
import { later } from "../../libs/clock.js";

export const RETRY_WAITS_MS = [10, 30, 120, 600, 1800, 3600].map((seconds) => seconds * 1000);
const REPLY_LENGTH = 300;

const english = translator("en");

export const unserved = ({ recipients, served }) =>
  recipients.filter((address) => !served.includes(address));

// The mail server hears of müller.example as xn--mller-kva.example.
const onTheWire = (address) => address.replace(/[^@]+$/, (domain) => domainToASCII(domain));

const isFinal = ({ responseCode }) => responseCode >= 500;

/** The mail server's own words. Other errors name hosts and paths, and are for the log alone. */
const quoted = ({ recipient, response = "" }) =>
  [recipient, cleanText(response.slice(0, REPLY_LENGTH))].filter(Boolean).join(": ");

function errorCodeOf([error]) {
  if (error.code === "MAIL_NOT_SET_UP") return error.code;
  if (error.recipient) return "MAIL_RECIPIENTS_REFUSED";
  return isFinal(error) ? "MAIL_REFUSED" : "MAIL_GIVEN_UP";
}

/**
 * What becomes of a dispatch after an attempt in which the mail server took the addresses in
 * `accepted`. `errors` are nodemailer's: one for each refused address, or one for the whole mail.
 */
export function outcomeOf(dispatch, { accepted, errors }, now) {
  const taken = accepted.map(onTheWire);
  const left = unserved(dispatch).filter((address) => !taken.includes(onTheWire(address)));
  const served = dispatch.recipients.filter((address) => !left.includes(address));
  if (errors.length === 0) return { state: "sent", served };

  const errorCode = errorCodeOf(errors);
  const wait = RETRY_WAITS_MS[dispatch.attempts - 1];
  const mayPass = errorCode !== "MAIL_NOT_SET_UP" && !errors.every(isFinal);
  if (mayPass && wait) return { state: "queued", served, dueAt: later(now, wait) };

  return {
    state: "failed",
    served,
    errorCode,
    error: [english(`errors.${errorCode}`), ...errors.map(quoted)].join("\n").trim(),
    refused: errorCode === "MAIL_RECIPIENTS_REFUSED" || served.length > 0 ? left : [],
  };
}
