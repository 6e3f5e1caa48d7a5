import { i18n } from "@oranota/domain";

/** A Refusal, a form's problem or any other error, in the user's language. */
export default function errorText({ code, details, max, typed }) {
  const codes = details?.missing ?? [code];
  return codes
    .map((each) => i18n.t([`errors.${each}`, "errors.UNEXPECTED"], { max, typed }))
    .map((line) => (codes.length > 1 ? `• ${line}` : line))
    .join("\n");
}
