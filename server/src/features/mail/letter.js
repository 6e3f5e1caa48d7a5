import { formatsFor, referenceOf, translator } from "@oranota/domain";
import { reportPdf } from "../print/reportPdf.js";

/** The mail that carries a report's PDF, in the firm's language. Answers go to whoever sent it. */
export async function composeLetter({ media, publicUrl }, report, dispatch) {
  const { id, recipients, message, senderName, senderEmail, firm, language } = dispatch;
  const [t, formats] = [translator(language), formatsFor(language)];
  const title = `${t(`common.reportOfType.${report.type}`)} ${referenceOf(report)}`;
  const facts = Object.entries({
    project: report.projectName,
    date: formats.date(report.date),
    workingTime: formats.duration(report.totalMinutes),
  }).map(([field, value]) => t("reportMail.fact", { name: t(`common.field.${field}`), value }));
  const paragraphs = [
    message.trim() || t("reportMail.standardText"),
    [title, ...facts].join("\n"),
    [senderName, firm].join("\n"),
  ];
  return {
    // The same at every attempt, so that a mail program can tell a repeat.
    messageId: `<${id}.${report.id}@${new URL(publicUrl).hostname}>`,
    to: recipients,
    replyTo: { name: senderName, address: senderEmail },
    subject: `${title} – ${report.projectName}`,
    text: `${paragraphs.join("\n\n")}\n`,
    attachments: [await reportPdf(media, report, { firm, language })],
  };
}
