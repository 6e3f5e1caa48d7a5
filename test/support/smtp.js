import { EventEmitter, once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const refusal = (responseCode, text) =>
  responseCode ? Object.assign(new Error(text), { responseCode }) : null;

/**
 * A real SMTP listener; hand its `url` to the server as SMTP_URL. `mails` holds what it took, as
 * mailparser reads it, each with the envelope's `recipients`.
 *
 * `refusals` maps an address to the reply code that it gets, like 550 or 451. `onMail(mail)` is
 * awaited before a mail is taken, and refuses it by giving such a code.
 */
export async function startSmtp() {
  const arrivals = new EventEmitter();
  const smtp = {
    mails: [],
    refusals: new Map(),
    onMail: () => {},
    mailsTo: (address) => smtp.mails.filter(({ recipients }) => recipients.includes(address)),
    /** Waits for the first mail to an address, or with `index` for a later one. */
    async mailTo(address, index = 0) {
      const signal = AbortSignal.timeout(60_000);
      while (smtp.mailsTo(address).length <= index) await once(arrivals, "mail", { signal });
      return smtp.mailsTo(address)[index];
    },
    close: () => new Promise((resolve) => listener.close(resolve)),
  };

  async function take(stream, { rcptTo }) {
    const recipients = rcptTo.map(({ address }) => address);
    const mail = { ...(await simpleParser(stream)), recipients };
    const code = await smtp.onMail(mail);
    if (code) throw refusal(code, "Message not accepted");
    smtp.mails.push(mail);
    arrivals.emit("mail");
  }

  const listener = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, answer) =>
      answer(refusal(smtp.refusals.get(address), "Mailbox unavailable")),
    onData: (stream, { envelope }, answer) => take(stream, envelope).then(() => answer(), answer),
  });
  // A server that a test stops in mid-mail resets its connection.
  listener.on("error", () => {});
  await once(listener.listen(0, "127.0.0.1"), "listening");
  smtp.url = `smtp://127.0.0.1:${listener.server.address().port}`;
  return smtp;
}
