import { Refusal } from "@oranota/domain";
import { createTransport } from "nodemailer";

const TIMEOUTS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 30_000,
  // A mail server may check a large mail for minutes. Giving up on it early would send it twice.
  socketTimeout: 5 * 60_000,
};

/**
 * `send(message)` takes and gives what nodemailer's `sendMail` does. It rejects if the mail server
 * took the mail for nobody; if it refused only some recipients, they are in `rejectedErrors`.
 */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport =
    smtpUrl &&
    createTransport(
      { url: smtpUrl, ...TIMEOUTS, disableFileAccess: true, disableUrlAccess: true },
      { from: mailFrom },
    );
  return {
    from: mailFrom,
    async send(message) {
      if (!transport) throw new Refusal("MAIL_NOT_SET_UP");
      return transport.sendMail(message);
    },
  };
}
