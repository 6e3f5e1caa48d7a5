/**
 * Every code that the server refuses with, and its HTTP status. The texts are under `errors` in the
 * locales, beside those of the codes that only a device or a form raises.
 */
export const ERROR_STATUS = {
  INVALID_INPUT: 400,
  NOT_SIGNED_IN: 401,
  WRONG_CREDENTIALS: 401,
  SESSION_ENDED: 401,
  ADMIN_ONLY: 403,
  NOT_FOUND: 404,
  PROJECT_NOT_FOUND: 404,
  REQUEST_TIMEOUT: 408,
  VERSION_CONFLICT: 409,
  REPORT_SUBMITTED: 409,
  REPORT_REVIEWED: 409,
  REPORT_NOT_SUBMITTED: 409,
  OFFSET_AHEAD: 409,
  EMAIL_TAKEN: 409,
  INVITATION_USED: 409,
  LAST_ADMIN: 409,
  TOO_LARGE: 413,
  WRONG_FILE_TYPE: 415,
  RANGE_INVALID: 416,
  CHECKSUM_MISMATCH: 422,
  FILE_CHANGED: 422,
  FILE_TOO_LARGE: 422,
  LINK_INVALID: 422,
  WRONG_PASSWORD: 422,
  REPORT_INCOMPLETE: 422,
  TOO_MANY_PHOTOS: 422,
  TOO_MANY_VOICE_NOTES: 422,
  VOICE_NOTE_TOO_LONG: 422,
  TOO_MANY_ROWS: 422,
  MAIL_LIMIT_REACHED: 422,
  TOO_MANY_REQUESTS: 429,
  SERVER_ERROR: 500,
  UNAVAILABLE: 503,
};

const CONFLICTS = ["VERSION_CONFLICT", "REPORT_SUBMITTED", "REPORT_REVIEWED"];

/** Whether a report was refused because the server holds another version of it. */
export const isConflict = (code) => CONFLICTS.includes(code);

/** A "no" with a reason that can be put to the user as `errors.<code>`. */
export class Refusal extends Error {
  constructor(code, details, options) {
    super(code, options);
    this.name = "Refusal";
    this.code = code;
    this.details = details;
  }
}
