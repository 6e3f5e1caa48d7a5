import { MailDev } from "maildev";
import { freePortFrom } from "./ports.js";

const HOST = "127.0.0.1";

/** A mail server that delivers nothing, and a page that shows what it took. */
export async function startMailInbox() {
  const [smtp, web] = [await freePortFrom(0), await freePortFrom(1080)];
  const inbox = new MailDev({ smtp, web, ip: HOST, webIp: HOST, silent: true });
  await inbox.start();
  return {
    smtpUrl: `smtp://${HOST}:${smtp}`,
    url: `http://${HOST}:${web}`,
    stop: () => inbox.stop(),
  };
}
